const TICKS = 10;

/**
 * Calls `onStall` once `seconds` pass without a `feed()`. It counts ticks and not the clock, so the time that a
 * command spends suspended (Ctrl-Z, or a paused container) is not held against it.
 */
export function startWatchdog(seconds, onStall) {
  let ticks = 0;
  const timer = setInterval(() => ++ticks === TICKS && onStall(), (1000 * seconds) / TICKS);
  return {
    feed() {
      ticks = 0;
      timer.refresh();
    },
    stop: () => clearInterval(timer),
  };
}
