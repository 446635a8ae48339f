import * as z from 'zod/mini';
import {
  BUTTON_COLORS,
  buttonSchema,
  COMMAND_MAX,
  type CommandButton,
  LABEL_MAX,
} from './button';
import { characterCount, nameField, trimPasted } from './fields';
import type { Records } from './records';

const FOLDER_MAX = 1024;

export type ButtonForm = Omit<
  CommandButton,
  'id' | 'position' | 'workingDir'
> & {
  workingDir: string;
};

export function toButtonForm(button: CommandButton): ButtonForm {
  const { id, position, ...form } = button;
  return { ...form, workingDir: button.workingDir ?? '' };
}

/** Each new button takes the next colour, so that a grid is easy to scan. */
export function blankButtonForm({ groups, buttons }: Records): ButtonForm {
  return {
    label: '',
    command: '',
    workingDir: '',
    groupId: groups[0]?.id ?? '',
    color: BUTTON_COLORS[buttons.length % BUTTON_COLORS.length] ?? 'blue',
    pinnedHostId: null,
    confirmBeforeRun: false,
    requireBiometric: false,
    timeoutSec: null,
  };
}

export const buttonFormSchema: z.ZodMiniType<ButtonForm, ButtonForm> = z.extend(
  z.omit(buttonSchema, { id: true, position: true }),
  {
    label: nameField('Label', LABEL_MAX),
    command: z.string().check(
      // A shell would take the CR of a Windows line end as part of a word.
      z.overwrite(text => text.replace(/\r\n?/g, '\n')),
      z.refine(text => text.trim() !== '', 'Command is required'),
      z.refine(
        text => characterCount(text) <= COMMAND_MAX,
        `Command must be 1–${COMMAND_MAX} characters`,
      ),
      z.refine(
        text => !text.includes('\0'),
        'Command cannot hold a NUL character',
      ),
    ),
    workingDir: z.string().check(
      z.overwrite(trimPasted),
      z.maxLength(
        FOLDER_MAX,
        `Working directory must be at most ${FOLDER_MAX} characters`,
      ),
      z.refine(
        text => !/[\0\r\n]/.test(text),
        'Working directory must be one line',
      ),
    ),
  },
);

const PLAIN_PUNCTUATION: [RegExp, string][] = [
  [/—/g, '--'],
  [/[‐‑‒–−]/g, '-'],
  [/[“”„]/g, '"'],
  [/[‘’‚]/g, "'"],
  [/…/g, '...'],
  [/[\u00A0\u2009\u202F]/g, ' '],
  [/[\u200B\u2060\uFEFF]/g, ''],
];

/** Undoes what word processors and web pages do to a command. */
export function withPlainPunctuation(command: string): string {
  return PLAIN_PUNCTUATION.reduce(
    (text, [typographic, plain]) => text.replace(typographic, plain),
    command,
  );
}
