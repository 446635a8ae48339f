import type { LogEntry, RunStatus } from '../../src/model/logEntry';

const DAY_MS = 86_400_000;
const HOSTS = ['homelab', 'nas', 'edge', 'Büro', 'сервер'];
const SERVICES = ['nginx', 'postgres', 'redis', 'grafana', 'jellyfin', 'bot'];
const FOLDERS = ['photos', 'documents', 'music', 'Übersicht', 'архив', '写真'];
const MESSAGES = [
  'connection accepted from',
  'session closed for',
  'WARNING: slow response to',
  'request completed for',
  'rate limit reached by',
  'Error: upstream timed out while serving',
];
const FAILURES = [
  'write error: disk quota exceeded',
  'sudo: a password is required',
  'Job failed because the control process exited with an error code.',
];

function createDice(seed: number) {
  let state = seed;
  const below = (limit: number): number => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * limit);
  };
  return {
    below,
    pick: <Item>(items: Item[]): Item => items[below(items.length)],
    hex: (length: number) =>
      Array.from({ length }, () => below(16).toString(16)).join(''),
    lines: (count: number, line: (index: number) => string) =>
      Array.from({ length: count }, (_, index) => `${line(index)}\n`).join(''),
  };
}

type Printer = (dice: ReturnType<typeof createDice>, time: number) => string;

const clock = (time: number) => new Date(time).toISOString().slice(11, 19);

const BUTTONS: [label: string, command: string, print: Printer][] = [
  [
    'Uptime',
    'uptime',
    ({ below }, time) =>
      ` ${clock(time)} up ${below(300)} days,  1 user,  load average: 0.${below(99)}, 0.${below(99)}, 0.${below(99)}\n`,
  ],
  ['Restart bot', 'sudo systemctl restart bot', () => ''],
  [
    'Disk space',
    'df -h',
    ({ below, lines, pick }) =>
      'Filesystem      Size  Used Avail Use% Mounted on\n' +
      lines(
        4 + below(6),
        index =>
          `/dev/sda${index + 1}       ${below(900)}G  ${below(500)}G  ${below(400)}G  ${below(100)}% /srv/${pick(SERVICES)}`,
      ),
  ],
  [
    'Containers',
    'docker ps',
    ({ below, hex, lines }) =>
      'CONTAINER ID   IMAGE            STATUS        PORTS                  NAMES\n' +
      lines(
        SERVICES.length,
        index =>
          `${hex(12)}   ${SERVICES[index]}:latest   Up ${below(48)} hours   0.0.0.0:${8000 + index}->80/tcp   ${SERVICES[index]}_1`,
      ),
  ],
  [
    'Recent logs',
    'journalctl --since "-10 min" --no-pager',
    ({ below, lines, pick }, time) =>
      lines(
        below(40) === 0 ? 700 : 20 + below(100),
        index =>
          `${clock(time + index * 700)} ${pick(SERVICES)}[${1200 + below(8)}]: ${pick(MESSAGES)} 192.0.2.${below(255)} in ${below(900)} ms`,
      ),
  ],
  [
    'Back up photos',
    'cd /srv/data && rsync -av . /mnt/backup/',
    ({ below, lines, pick }) =>
      'sending incremental file list\n' +
      lines(
        below(200),
        () =>
          `${pick(FOLDERS)}/${2015 + below(10)}/IMG_${1000 + below(9000)}.jpg`,
      ) +
      `\nsent ${below(1e9)} bytes  received ${below(1e4)} bytes\n`,
  ],
];

/** A successful run, with whichever fields a test cares about. */
export function sampleRun(fields: Partial<LogEntry> = {}): LogEntry {
  return {
    id: 'run',
    buttonId: 'button',
    buttonLabel: 'Uptime',
    hostId: 'host',
    hostName: 'homelab',
    command: 'uptime',
    startedAt: '2026-03-01T12:00:00.000Z',
    durationMs: 84,
    status: 'success',
    exitCode: 0,
    output: 'up 3 days\n',
    errorMessage: null,
    ...fields,
  };
}

/**
 * An operator's runs, oldest first, spread over the `days` before `until`.
 * They average about 1.7 KB of text. The same options give the same runs.
 */
export function sampleRuns(
  count: number,
  { seed = 1, days = 30, until = Date.parse('2026-03-01T00:00:00Z') } = {},
): LogEntry[] {
  const dice = createDice(seed);
  const { below, hex, pick } = dice;
  return Array.from({ length: count }, (_, index) => {
    const time = Math.round(until - days * DAY_MS * (1 - index / count));
    const button = below(BUTTONS.length);
    const host = below(HOSTS.length);
    const [buttonLabel, command, print] = BUTTONS[button];
    const status =
      below(8) > 0
        ? 'success'
        : pick<RunStatus>(['failed', 'failed', 'timeout', 'aborted']);
    return {
      id: hex(21),
      buttonId: `button-${button}`,
      buttonLabel,
      hostId: `host-${host}`,
      hostName: HOSTS[host],
      command,
      startedAt: new Date(time).toISOString(),
      durationMs: status === 'timeout' ? 60_000 : 40 + below(4000),
      status,
      exitCode: { success: 0, failed: 1, timeout: null, aborted: null }[status],
      output:
        print(dice, time) + (status === 'failed' ? `${pick(FAILURES)}\n` : ''),
      errorMessage: status === 'timeout' ? 'Timed out after 60 s.' : null,
    };
  });
}
