import { Buffer } from "node:buffer";
import { NativeModules } from "react-native";
import startCrashReports from "../../src/utils/crashReports";
import scrubCrashReport from "../../src/utils/scrubCrashReport";

const PRIVATE = {
  email: "priya.nair@example.com",
  token: "Qm93bGluZ1Rva2VuLW5vdC1yZWFs_YnV0LTQzLWxvbmc",
  link: "https://api.example.com/media/analyses/7/side/overlay.mp4?expires=1799&signature=c2lnbmVk",
  clip: "file:///var/mobile/Containers/Data/IMG_4821.MOV",
  video: "data:video/mp4;base64,AAAAIGZ0eXBpc29t",
  pose: JSON.stringify({ frames: [[[412.57, 233.25, 0.98]]] }),
};
const TELLTALES = ["priya", "Qm93bGluZ1", "c2lnbmVk", "overlay.mp4", "IMG_4821", "AAAAIGZ0eXB", "412.57"];

// The real SDK runs. Its native half, which does the sending, is replaced by this one.
const envelopes = [];
const initNativeSdk = jest.fn(async () => true);
const nativeHalf = {
  initNativeSdk,
  captureEnvelope: async (bytes) => envelopes.push(Buffer.from(bytes, "base64").toString()),
  fetchNativeRelease: async () => ({ id: "app", version: "1", build: "1" }),
  fetchNativeDeviceContexts: async () => ({
    user: { email: PRIVATE.email },
    contexts: { device: { model: "iPhone14,5", name: PRIVATE.email } },
    breadcrumbs: [{ category: "http", data: { url: PRIVATE.link } }],
  }),
};
NativeModules.RNSentry = new Proxy(nativeHalf, { get: (half, name) => half[name] ?? (async () => null) });

// The SDK starts timers that it never stops.
beforeAll(() => jest.useFakeTimers({ advanceTimers: true }));

test("without a DSN, Sentry is not started", () => {
  startCrashReports();
  expect(require("@sentry/react-native").getClient()).toBeUndefined();
});

test("what is sent locates the fault, and holds no video, pose data, signed link, token or email", async () => {
  process.env.EXPO_PUBLIC_SENTRY_DSN = "http://key@127.0.0.1/1";
  startCrashReports();
  const Sentry = require("@sentry/react-native");
  Sentry.setUser({ email: PRIVATE.email });
  Sentry.setContext("analysis", PRIVATE);
  Sentry.setExtras(PRIVATE);
  Sentry.setTags(PRIVATE);
  Sentry.addBreadcrumb({ category: "xhr", data: PRIVATE });
  Sentry.getCurrentScope().addAttachment({ filename: "IMG_4821.MOV", data: PRIVATE.video });

  const values = Object.values(PRIVATE);
  const playOverlay = (value) => new TypeError(`Cannot play ${value}`, { cause: new Error(value) });
  values.forEach((value, n) => Sentry.captureException(playOverlay(value), { fingerprint: [`${n}`, value] }));
  Sentry.captureMessage(`Signed in as ${PRIVATE.email}`);
  Sentry.captureException(PRIVATE);
  await Sentry.flush(60_000);

  expect(envelopes).toHaveLength(values.length + 2);
  const sent = envelopes.join("\n");
  expect(TELLTALES.filter((telltale) => sent.includes(telltale))).toEqual([]);
  for (const useful of ["TypeError", "Cannot play <link>", "playOverlay", "iPhone14,5"]) expect(sent).toContain(useful);
  expect(initNativeSdk).toHaveBeenCalledWith(
    expect.objectContaining({ maxBreadcrumbs: 0, enableNetworkBreadcrumbs: false, attachScreenshot: false }),
  );
});

test.each([
  ["Cannot read property 'frameIndex' of undefined", "Cannot read property 'frameIndex' of undefined"],
  ["GET /media/side.jpg?signature=abc failed", "GET <link> failed"],
  ["No file IMG_4821.MOV", "No file <file>"],
  ["Refused Bearer abc", "Refused <token>"],
  ["No user priya%40example.com", "No user <email>"],
  ["Bad joint 412.5,233.25,0.98 at 3", "Bad joint <data>"],
])("the message %j is sent as %j", (message, sent) => {
  expect(scrubCrashReport({ message }).message).toBe(sent);
});
