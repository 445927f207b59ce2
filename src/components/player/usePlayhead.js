import { useSyncExternalStore } from "react";

/** One value from a playhead. The frame changes 60 times a second, so each control reads only what it shows. */
export const usePlayhead = (playhead, select) =>
  useSyncExternalStore(playhead.subscribe, () => select(playhead.getState()));

/** The moment that the playhead rests on: "bfc", "ffc", "release" or undefined. */
export const useRestingMoment = (playhead, clip) =>
  usePlayhead(playhead, ({ frame, playing }) =>
    playing ? undefined : clip.events.find((event) => event.frameIndex === frame)?.type,
  );
