import { useRef } from "react";

/** Keeps each tab's place in a scroll view that they share. `switchTab(from, to)` goes just before the tab changes. */
export function useTabScroll() {
  const scrollRef = useRef(null);
  const places = useRef({ now: 0, waiting: null, byTab: {} });

  const restore = () => {
    if (places.current.waiting !== null) scrollRef.current?.scrollTo({ y: places.current.waiting, animated: false });
  };

  function switchTab(from, to) {
    const { now, byTab } = places.current;
    // The player is always wanted whole.
    if (from !== "video") byTab[from] = now;
    places.current.waiting = byTab[to] ?? 0;
    restore();
  }

  const scrollProps = {
    scrollEventThrottle: 100,
    onScroll: (event) => (places.current.now = event.nativeEvent.contentOffset.y),
    // The place can be reached only once the new tab is laid out.
    onContentSizeChange() {
      restore();
      places.current.waiting = null;
    },
  };
  return { scrollRef, scrollProps, switchTab };
}
