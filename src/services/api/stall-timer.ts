export const REQUEST_TIMEOUT_MS = 20_000;

/** Calls `onStall` once a transfer has reported no progress for `REQUEST_TIMEOUT_MS`. */
export function startStallTimer(onStall: () => void) {
  let timer = setTimeout(onStall, REQUEST_TIMEOUT_MS);
  let isStopped = false;

  return {
    /** Returns false after `stop`: axios and the download library can report progress after a transfer has ended. */
    restart(): boolean {
      clearTimeout(timer);
      if (!isStopped) {
        timer = setTimeout(onStall, REQUEST_TIMEOUT_MS);
      }
      return !isStopped;
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
