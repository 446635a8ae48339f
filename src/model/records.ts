import { nanoid } from 'nanoid/non-secure';
import * as z from 'zod/mini';
import { buttonSchema } from './button';
import { groupSchema, MAX_GROUPS } from './group';
import { hostSchema } from './host';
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
