import type { LogEntry } from './logEntry';

export function counted(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

export function describeSeconds(seconds: number): string {
  if (seconds <= 90) return `${seconds} s`;
  const minutes = `${Math.floor(seconds / 60)} min`;
  return seconds % 60 === 0 ? minutes : `${minutes} ${seconds % 60} s`;
}

export function describeDuration(ms: number): string {
  if (ms < 1000) return `${ms} ms`;
  if (ms < 10_000) return `${Math.round(ms / 100) / 10} s`;
  return describeSeconds(Math.round(ms / 1000));
}

export const STATUS_NAMES = {
  success: 'Success',
  failed: 'Failed',
  timeout: 'Timeout',
  aborted: 'Aborted',
} as const;

/** Such as "Exit 0 · 84 ms". */
export function describeEnding({
  status,
  exitCode,
  durationMs,
}: Pick<LogEntry, 'status' | 'exitCode' | 'durationMs'>): string {
  const result = exitCode === null ? STATUS_NAMES[status] : `Exit ${exitCode}`;
  return `${result} · ${describeDuration(durationMs)}`;
}
