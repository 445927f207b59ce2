import { useStore } from "zustand";

/** The moment that the playhead rests on: "bfc", "ffc", "release" or undefined. */
export const useRestingMoment = (playhead, clip) =>
  useStore(playhead, ({ frame, playing }) =>
    playing ? undefined : clip.events.find((event) => event.frameIndex === frame)?.type,
  );
