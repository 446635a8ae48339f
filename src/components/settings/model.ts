import type { Range } from '../../model/fields';
import {
  GRACE_RANGE,
  KEEP_ALIVE_RANGE,
  RETENTION_RANGE,
  TIMEOUT_RANGE,
} from '../../model/settings';
import { counted, describeSeconds } from '../../model/wording';

/** A number that the user can set. */
export interface Amount {
  label: string;
  meaning: string;
  unit: 'Seconds' | 'Days';
  range: Range;
  presets: number[];
  describe: (value: number) => string;
}

const IN_SECONDS = { unit: 'Seconds', describe: describeSeconds } as const;

export const GRACE_PERIOD: Amount = {
  ...IN_SECONDS,
  label: 'Grace period',
  meaning:
    'How long you can be away before the app locks. At 0 it locks every time.',
  range: GRACE_RANGE,
  presets: [0, 30, 60, 300],
};

export const CONNECTION_TIMEOUT: Amount = {
  ...IN_SECONDS,
  label: 'Connection timeout',
  meaning: 'How long to wait for a server to answer and let you in.',
  range: TIMEOUT_RANGE,
  presets: [5, 10, 30, 60],
};

export const COMMAND_TIMEOUT: Amount = {
  ...IN_SECONDS,
  label: 'Command timeout',
  meaning: 'A command that runs for longer than this is stopped.',
  range: TIMEOUT_RANGE,
  presets: [10, 60, 600],
};

export const KEEP_ALIVE: Amount = {
  label: 'Keep-alive',
  meaning:
    'How often to check an idle connection, so that routers keep it open. 0 turns it off.',
  unit: 'Seconds',
  range: KEEP_ALIVE_RANGE,
  presets: [0, 15, 30, 60],
  describe: seconds => (seconds === 0 ? 'Off' : describeSeconds(seconds)),
};

export const LOG_RETENTION: Amount = {
  label: 'Log retention',
  meaning: 'Runs older than this are deleted, with their output.',
  unit: 'Days',
  range: RETENTION_RANGE,
  presets: [7, 30, 365],
  describe: days => counted(days, 'day'),
};
