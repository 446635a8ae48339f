import * as z from 'zod/mini';
import { wholeIn } from './fields';
import { TIMEOUT_RANGE } from './settings';

export const LABEL_MAX = 24;
export const COMMAND_MAX = 4000;

export const BUTTON_COLORS = [
  'blue',
  'red',
  'yellow',
  'green',
  'orange',
  'teal',
  'violet',
  'stone',
] as const;

export const buttonSchema = z.object({
  id: z.string(),
  label: z.string(),
  command: z.string(),
  workingDir: z.nullable(z.string()),
  groupId: z.string(),
  color: z.enum(BUTTON_COLORS),
  pinnedHostId: z.nullable(z.string()),
  confirmBeforeRun: z.boolean(),
  requireBiometric: z.boolean(),
  timeoutSec: z.nullable(wholeIn(TIMEOUT_RANGE)),
  position: z.int(),
});

export type CommandButton = z.infer<typeof buttonSchema>;
export type ButtonColor = CommandButton['color'];

/** The form that people read. What is sent guards the folder more strictly. */
export function describeCommand({
  command,
  workingDir,
}: Pick<CommandButton, 'command' | 'workingDir'>): string {
  return workingDir === null ? command : `cd ${workingDir} && ${command}`;
}

/** As much of a command as could fit on one line of a tile. */
export function commandGlimpse(command: string): string {
  return command
    .trim()
    .slice(0, 60)
    .replace(/\s*\n\s*/g, ' ↵ ');
}
