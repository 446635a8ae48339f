import { nanoid } from 'nanoid/non-secure';
import * as z from 'zod/mini';
import { buttonSchema, type CommandButton } from './button';
import { groupSchema, MAX_GROUPS } from './group';
import { type Host, hostSchema } from './host';
import { DEFAULT_SETTINGS, settingsSchema } from './settings';

/** All that the user has set up. Groups and buttons are in position order. */
export const recordsSchema = z.object({
  hosts: z.array(hostSchema),
  groups: z.array(groupSchema).check(z.minLength(1), z.maxLength(MAX_GROUPS)),
  buttons: z.array(buttonSchema),
  settings: settingsSchema,
});

export type Records = z.infer<typeof recordsSchema>;

/** Ids only tell records apart, so they need not be unguessable. */
export function newId(): string {
  return nanoid();
}

export function firstLaunchRecords(): Records {
  return {
    hosts: [],
    groups: [{ id: newId(), name: 'Main', position: 0 }],
    buttons: [],
    settings: DEFAULT_SETTINGS,
  };
}

export function findHost(
  records: Records,
  id: string | null | undefined,
): Host | undefined {
  return records.hosts.find(host => host.id === id);
}

export function findButton(
  records: Records,
  id: string | null | undefined,
): CommandButton | undefined {
  return records.buttons.find(button => button.id === id);
}

export function activeHost(records: Records): Host | undefined {
  return findHost(records, records.settings.activeHostId);
}

/** A pin never falls back to the active host. */
export function targetHost(
  records: Records,
  button: CommandButton,
): Host | undefined {
  return findHost(
    records,
    button.pinnedHostId ?? records.settings.activeHostId,
  );
}

export function buttonsIn(records: Records, groupId: string): CommandButton[] {
  return records.buttons.filter(button => button.groupId === groupId);
}
