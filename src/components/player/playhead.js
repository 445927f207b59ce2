import { createStore } from "zustand";
import { firmTap } from "../../utils/haptics";
import { clampFrame, frameAtTime, momentAfter, timeOfFrame } from "../../utils/playback";

// Stopping this much early, then seeking, keeps the picture from running past a moment and jumping back.
const STOP_AHEAD_SECONDS = 0.04;

/**
 * Drives a video player by frame number. It is a zustand store of `{ frame, playing, focus, rate }`.
 * The frame changes 60 times a second, so each control should select only what it shows.
 * It outlives its player, which is replaced whenever the overlay's link is.
 */
export function createPlayhead(firstClip, start) {
  const store = createStore(() => ({ playing: false, focus: true, ...start }));
  let clip = firstClip;
  let player = null;
  let animation = null;
  let follow = null;

  function seek(target) {
    const frame = clampFrame(target, clip);
    cancelAnimationFrame(animation);
    if (store.getState().playing) player?.pause();
    if (player) player.currentTime = timeOfFrame(frame, clip);
    store.setState({ frame, playing: false });
  }

  function play() {
    if (!player) return;
    if (store.getState().frame >= clip.frameCount - 1) seek(0);
    let reachable = store.getState().frame + 1;
    let lookedAt = Date.now();

    follow = (ended) => {
      const { frame: before, focus, rate } = store.getState();
      const framesPerSecond = clip.overlayFps * rate;
      // Just after a seek a phone's player may still report where it was, which could be past a moment.
      reachable += ((Date.now() - lookedAt) / 1000) * framesPerSecond;
      lookedAt = Date.now();
      const reported = Math.min(frameAtTime(player.currentTime, clip), Math.ceil(reachable));
      const frame = ended ? clip.frameCount - 1 : Math.max(reported, before);

      const moment = focus && momentAfter(before, clip);
      if (moment && frame + STOP_AHEAD_SECONDS * framesPerSecond >= moment.frameIndex) {
        seek(moment.frameIndex);
        firmTap();
      } else if (frame === clip.frameCount - 1) seek(frame);
      else {
        store.setState({ frame });
        animation = requestAnimationFrame(() => follow(false));
      }
    };
    store.setState({ playing: true });
    player.playbackRate = store.getState().rate;
    player.play();
    animation = requestAnimationFrame(() => follow(false));
  }

  /** Stops on a whole frame, so that the number shown is the frame shown. */
  function pause() {
    if (store.getState().playing) seek(store.getState().frame);
  }

  return {
    ...store,
    seek,
    pause,
    step: (frames) => seek(store.getState().frame + frames),
    toggle: () => (store.getState().playing ? pause() : play()),
    setFocus: (focus) => store.setState({ focus }),

    setRate(rate) {
      store.setState({ rate });
      // On iOS setting a rate also starts a paused player.
      if (store.getState().playing) player.playbackRate = rate;
    },

    /** A corrected moment changes the clip's events. */
    setClip(next) {
      clip = next;
    },

    /** Takes charge of a player that has loaded, and returns a function that lets it go. */
    attach(loaded) {
      player = loaded;
      seek(store.getState().frame);
      const ending = loaded.addListener("playToEnd", () => store.getState().playing && follow(true));
      return () => {
        ending.remove();
        cancelAnimationFrame(animation);
        player = null;
        store.setState({ playing: false });
      };
    },
  };
}
