import { Transcript } from '../../output/Transcript';
import type { Snapshot } from '../../output/types';
import type { Unsubscribe } from '../../services/types';

/** Often enough to read as live, and rarely enough to leave time for taps. */
const REDRAW_MS = 60;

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
  let isBehind = false;
  let held: Snapshot | undefined;

  function notify(): void {
    isBehind = false;
    listeners.forEach(listener => listener());
  }

  function redraw(): void {
    pause = isBehind ? setTimeout(redraw, REDRAW_MS) : undefined;
    if (isBehind) notify();
  }

  return {
    transcript,
    write(stream, bytes) {
      transcript.write(stream, bytes);
      isBehind = true;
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
    snapshot: () => held ?? transcript.snapshot(),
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
