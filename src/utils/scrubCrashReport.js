const MAX_MESSAGE_LENGTH = 300;
const MAX_SCANNED_LENGTH = 2000;

// What an error's message may quote, in the order in which it is cut out.
const PRIVATE_TEXT = [
  [/[[{]\s*["\d[{-][^]*/, "<data>"],
  [/(?:-?\d+(?:\.\d+)?\s*,\s*){2,}[^]*/, "<data>"],
  [/\b(?:[a-z][\w+.-]*:\/\/|blob:|data:)\S+|(?:\/[^\s/]+){2,}\/?|\S*\?\S+=\S*/gi, "<link>"],
  [/\S+(?:@|%40)\S+/g, "<email>"],
  [/\S+\.(?:mp4|mov|m4v|webm|jpe?g|pdf)\b/gi, "<file>"],
  [/\bBearer\s+\S+|(?=[\w.+/=-]*\d)[\w.+/=-]{20,}|[\w+/=-]{40,}/g, "<token>"],
];

const scrubText = (text) =>
  typeof text === "string"
    ? PRIVATE_TEXT.reduce(
        (left, [pattern, mark]) => left.replace(pattern, mark),
        text.slice(0, MAX_SCANNED_LENGTH),
      ).slice(0, MAX_MESSAGE_LENGTH)
    : undefined;

const pick = (source, keys) => source && Object.fromEntries(keys.map((key) => [key, source[key]]));

const scrubFrame = (frame) => ({
  ...pick(frame, ["function", "lineno", "colno", "in_app", "platform", "module", "package", "instruction_addr"]),
  filename: frame.filename?.split(/[?#]/)[0],
});

const scrubException = ({ type, value, mechanism, stacktrace }) => ({
  type: scrubText(type),
  value: scrubText(value),
  mechanism: pick(mechanism, ["type", "handled"]),
  stacktrace: stacktrace?.frames && { frames: stacktrace.frames.map(scrubFrame) },
});

/**
 * Rebuilds a Sentry event from the few fields that locate a fault. It lists what is kept, so a field that a later SDK
 * adds stays on the phone.
 */
export default function scrubCrashReport(event) {
  return {
    ...pick(event, [
      "event_id",
      "timestamp",
      "level",
      "platform",
      "release",
      "dist",
      "environment",
      "sdk",
      "debug_meta",
    ]),
    message: scrubText(event.message),
    exception: event.exception?.values && { values: event.exception.values.map(scrubException) },
    contexts: {
      os: pick(event.contexts?.os, ["name", "version"]),
      device: pick(event.contexts?.device, ["family", "model", "arch", "memory_size", "free_memory"]),
    },
  };
}
