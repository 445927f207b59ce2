import { impactAsync } from "expo-haptics";
import fc from "fast-check";
import { createPlayhead } from "../../src/components/player/playhead";
import { speedsFor } from "../../src/utils/playback";
import { seekScale } from "../../src/utils/seekScale";

const clipWith = (moments, frameCount = 600) => ({
  frameCount,
  fps: 240,
  overlayFps: 60,
  events: moments.map((frameIndex) => ({ frameIndex })),
});

/** A player as phones have them: for `lagMs` after a seek it still reports the time from before. */
function phonePlayer({ lagMs }) {
  let [time, since, playing, stale, staleUntil] = [0, 0, false, 0, 0];
  const now = () => time + (playing ? ((Date.now() - since) / 1000) * player.playbackRate : 0);
  const setPlaying = (next) => ([time, since, playing] = [now(), Date.now(), next]);
  const player = {
    playbackRate: 1,
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    addListener: () => ({ remove() {} }),
    frameShown: () => Math.floor(now() * 60),
    get currentTime() {
      return Date.now() < staleUntil ? stale : now();
    },
    set currentTime(seconds) {
      [stale, staleUntil, time, since] = [now(), Date.now() + lagMs, seconds, Date.now()];
    },
  };
  return player;
}

function playUntilStopped(playhead) {
  const startedAt = Date.now();
  playhead.toggle();
  while (playhead.getState().playing) jest.advanceTimersToNextFrame();
  return Date.now() - startedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  impactAsync.mockClear();
});

test("at any speed, Focus stops on every moment in turn, however close, with a firm haptic", () => {
  const moments = fc
    .uniqueArray(fc.integer({ min: 1, max: 40 }), { minLength: 3, maxLength: 3 })
    .map((frames) => frames.sort((a, b) => a - b));
  const property = fc.property(moments, fc.constantFrom(0.25, 1, 4), (frames, rate) => {
    impactAsync.mockClear();
    const player = phonePlayer({ lagMs: 0 });
    const playhead = createPlayhead(clipWith(frames, 60), { frame: 0, rate });
    playhead.attach(player);
    for (const frame of [...frames, 59]) {
      playUntilStopped(playhead);
      expect([playhead.getState().frame, player.frameShown()]).toEqual([frame, frame]);
    }
    expect(impactAsync.mock.calls).toEqual([["heavy"], ["heavy"], ["heavy"]]);
  });
  fc.assert(property, { seed: 5, numRuns: 40 });
});

test("playing again from the end runs up to the first moment, though the player still reports the end", () => {
  const playhead = createPlayhead(clipWith([300, 346, 371]), { frame: 599, rate: 1 });
  playhead.attach(phonePlayer({ lagMs: 200 }));
  jest.advanceTimersByTime(1000);
  expect(playUntilStopped(playhead)).toBeGreaterThan(4800);
  expect(playhead.getState().frame).toBe(300);
});

test("a player that replaces another, as when a link is renewed, opens on the same frame", () => {
  const playhead = createPlayhead(clipWith([300, 346, 371]), { frame: 0, rate: 1 });
  const detach = playhead.attach(phonePlayer({ lagMs: 0 }));
  playhead.seek(346);
  detach();
  const next = phonePlayer({ lagMs: 0 });
  playhead.attach(next);
  expect(next.frameShown()).toBe(346);
});

test("speeds are shares of life speed, and every allowed capture rate has some", () => {
  expect(speedsFor({ fps: 240, overlayFps: 60 })[0]).toEqual({ label: "1/4×", rate: 1 });
  expect(speedsFor({ fps: 120, overlayFps: 30 })).toContainEqual({ label: "1×", rate: 4 });
  expect(speedsFor({ fps: 2000, overlayFps: 60 })).not.toEqual([]);
});

test("the seek bar's scale always runs from the first frame to the last without doubling back", () => {
  const clips = fc
    .integer({ min: 2, max: 3600 })
    .chain((count) => fc.array(fc.nat(count - 1), { maxLength: 3 }).map((frames) => clipWith(frames, count)));
  const rising = (values) => values.every((value, index) => index === 0 || value > values[index - 1]);
  const property = fc.property(clips, (clip) => {
    const { frames, places } = seekScale(clip);
    expect([frames[0], frames.at(-1), places[0], places.at(-1)]).toEqual([0, clip.frameCount - 1, 0, 1]);
    expect(rising(frames) && rising(places)).toBe(true);
  });
  fc.assert(property, { seed: 5 });
});
