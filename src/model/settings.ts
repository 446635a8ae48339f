import * as z from 'zod/mini';
import { type Range, wholeIn } from './fields';

export const TIMEOUT_RANGE: Range = { min: 5, max: 600 };
export const GRACE_RANGE: Range = { min: 0, max: 600 };
export const KEEP_ALIVE_RANGE: Range = { min: 0, max: 600 };
export const RETENTION_RANGE: Range = { min: 1, max: 365 };

export const settingsSchema = z.object({
  appLock: z.boolean(),
  graceSec: wholeIn(GRACE_RANGE),
  connectTimeoutSec: wholeIn(TIMEOUT_RANGE),
  commandTimeoutSec: wholeIn(TIMEOUT_RANGE),
  keepAliveSec: wholeIn(KEEP_ALIVE_RANGE),
  autoConnect: z.boolean(),
  retentionDays: wholeIn(RETENTION_RANGE),
  appearance: z.enum(['light', 'dark', 'system']),
  activeHostId: z.nullable(z.string()),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Appearance = Settings['appearance'];

export const DEFAULT_SETTINGS: Settings = {
  appLock: false,
  graceSec: 30,
  connectTimeoutSec: 10,
  commandTimeoutSec: 60,
  keepAliveSec: 30,
  autoConnect: false,
  retentionDays: 30,
  appearance: 'system',
  activeHostId: null,
};
