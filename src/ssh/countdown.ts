const TICK_MS = 250;
/** A tick that is later than this shows that JavaScript was paused. */
const PAUSE_MS = 250;

export interface Countdown {
  /** Returns the time that was left. */
  stop(): number;
}

/**
 * A timeout that starts again if the phone paused the app. A plain timer would
 * fire on return, before what the server sent meanwhile had been read.
 */
export function startCountdown(ms: number, onExpiry: () => void): Countdown {
  let left = ms;
  let timer: ReturnType<typeof setTimeout>;

  function tick(): void {
    const step = Math.min(left, TICK_MS);
    const due = Date.now() + step;
    timer = setTimeout(() => {
      left = Date.now() - due > PAUSE_MS ? ms : left - step;
      if (left > 0) tick();
      else onExpiry();
    }, step);
  }

  tick();
  return {
    stop() {
      clearTimeout(timer);
      return left;
    },
  };
}
