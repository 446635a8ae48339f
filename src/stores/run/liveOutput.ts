import { Transcript } from '../../output/Transcript';
import type { Snapshot } from '../../output/types';
import type { Unsubscribe } from '../../services/types';

/** Often enough to read as live, and rarely enough to leave time for taps. */
const REDRAW_MS = 60;

/** Nobody can read this much a redraw, so only a screenful of it is decoded. */
const FLOOD_BYTES = 16_384;
/** A flood comes in bursts a round trip apart. This many calm redraws end it. */
const CALM_REDRAWS = 5;

/** A run's output for the screen: shown at once, then at a steady pace. */
export interface LiveOutput {
  transcript: Transcript;
  write(stream: 'stdout' | 'stderr', bytes: Uint8Array): void;
  end(): void;
  clear(): void;
  subscribe: (listener: () => void) => Unsubscribe;
  snapshot: () => Snapshot;
  /** Keeps the snapshot as it is, so that the text being read does not move. */
  hold(): void;
  follow(): void;
  isFollowing: () => boolean;
}

export function createLiveOutput(): LiveOutput {
  const transcript = new Transcript();
  const listeners = new Set<() => void>();
  let pause: ReturnType<typeof setTimeout> | undefined;
  let newBytes = 0;
  /** Above zero during a flood. */
  let redrawsToCalm = 0;
  /** React draws again whenever this differs, so only `notify` may drop it. */
  let shown: Snapshot | undefined;
  let held: Snapshot | undefined;

  function notify(): void {
    shown = undefined;
    listeners.forEach(listener => listener());
  }

  function redraw(): void {
    const isDue = newBytes > 0 || redrawsToCalm > 0;
    redrawsToCalm =
      newBytes > FLOOD_BYTES ? CALM_REDRAWS : Math.max(0, redrawsToCalm - 1);
    newBytes = 0;
    pause = isDue ? setTimeout(redraw, REDRAW_MS) : undefined;
    if (isDue) notify();
  }

  function read(): Snapshot {
    return redrawsToCalm > 0 ? transcript.glimpse() : transcript.snapshot();
  }

  return {
    transcript,
    write(stream, bytes) {
      transcript.write(stream, bytes);
      newBytes += bytes.length;
      if (pause === undefined) redraw();
    },
    end() {
      clearTimeout(pause);
      transcript.end();
      notify();
    },
    clear() {
      transcript.clear();
      held = undefined;
      notify();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    snapshot: () => held ?? (shown ??= read()),
    hold() {
      if (held) return;
      held = transcript.snapshot();
      notify();
    },
    follow() {
      if (!held) return;
      held = undefined;
      notify();
    },
    isFollowing: () => !held,
  };
}
