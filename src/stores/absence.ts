declare const performance: { now(): number };

// Android shows the passcode prompt as another activity, which looks just like
// leaving the app. The excuse is bounded, since one can leave from there too.
const PROMPT_EXCUSE_MS = 30_000;
// The prompt's answer can come a moment before the app is active again.
const RETURN_EXCUSE_MS = 2000;
const CLOCK_DRIFT_MS = 2000;

/** A spell in the background. Timers stop there, so this compares clocks. */
export interface Absence {
  wallStart: number;
  steadyStart: number;
  /** How much of it is put down to the app's own prompt. */
  excusedMs: number;
}

export function beginAbsence(isPrompting: boolean): Absence {
  return {
    wallStart: Date.now(),
    steadyStart: performance.now(),
    excusedMs: isPrompting ? PROMPT_EXCUSE_MS : 0,
  };
}

/** The prompt is over, so from here on the user is really away. */
export function afterPrompt(absence: Absence, hasPassed: boolean): Absence {
  if (hasPassed) return { ...beginAbsence(false), excusedMs: RETURN_EXCUSE_MS };
  const soFar = Date.now() - absence.wallStart + RETURN_EXCUSE_MS;
  return { ...absence, excusedMs: Math.min(absence.excusedMs, soFar) };
}

export function isPastGrace(absence: Absence, graceSec: number): boolean {
  const wall = Date.now() - absence.wallStart;
  // The steady clock pauses in deep sleep, so it is only a lower bound.
  const steady = performance.now() - absence.steadyStart;
  const wasSetBack = wall < 0 || wall < steady - CLOCK_DRIFT_MS;
  return wasSetBack || wall >= Math.max(graceSec * 1000, absence.excusedMs);
}
