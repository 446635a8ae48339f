import type { CommandButton } from '../../src/model/button';
import type { Host } from '../../src/model/host';
import type { Records } from '../../src/model/records';
import { DEFAULT_SETTINGS } from '../../src/model/settings';
import type { DemoLogin } from '../api';

export type ButtonOutline = Pick<CommandButton, 'label' | 'command'> &
  Partial<CommandButton>;

const BUTTONS: Record<string, ButtonOutline[]> = {
  Main: [
    { label: 'Uptime', command: 'uptime' },
    {
      label: 'Restart bot',
      command: './bot.sh restart',
      color: 'red',
      confirmBeforeRun: true,
      requireBiometric: true,
    },
    {
      label: 'Back up photos',
      command: './backup.sh photos',
      color: 'yellow',
      pinnedHostId: 'nas',
    },
    { label: 'Disk space', command: 'df -h /', color: 'green' },
    {
      label: 'Follow bot log',
      command: './bot.sh follow',
      color: 'teal',
      timeoutSec: 600,
    },
    { label: 'Check certs', command: './certs.sh', color: 'stone' },
  ],
  System: [
    { label: 'Kernel', command: 'uname -srm', color: 'violet' },
    {
      label: 'Busiest processes',
      command: 'ps -A -o pcpu= -o comm= | sort -rn | head',
      color: 'orange',
    },
  ],
};

/** A password host on this computer, not yet trusted, whose id is its name. */
export function loopbackHost({ name, port, username }: DemoLogin): Host {
  const now = new Date().toISOString();
  return {
    id: name,
    name,
    address: '127.0.0.1',
    port,
    username,
    authType: 'password',
    keyType: null,
    credentialRef: `${name}-login`,
    hasPassphrase: false,
    hostKeyType: null,
    hostKeyFingerprint: null,
    createdAt: now,
    updatedAt: now,
  };
}

/** Fills in whatever the outlines leave out. The first host is active. */
export function outlinedRecords(
  hosts: Host[],
  buttonsByGroup: Record<string, ButtonOutline[]>,
): Records {
  const groups = Object.entries(buttonsByGroup);
  return {
    hosts,
    groups: groups.map(([name], position) => ({ id: name, name, position })),
    buttons: groups.flatMap(([groupId, outlines]) =>
      outlines.map((outline, position): CommandButton => ({
        id: `${groupId}-${position}`,
        groupId,
        position,
        workingDir: null,
        color: 'blue',
        pinnedHostId: null,
        confirmBeforeRun: false,
        requireBiometric: false,
        timeoutSec: null,
        ...outline,
      })),
    ),
    settings: { ...DEFAULT_SETTINGS, activeHostId: hosts[0]?.id ?? null },
  };
}

export function demoRecords(logins: DemoLogin[]): Records {
  return outlinedRecords(logins.map(loopbackHost), BUTTONS);
}
