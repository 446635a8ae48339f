import * as z from 'zod/mini';
import { wholeIn } from './fields';

export const MAX_GROUPS = 4;
export const GROUP_NAME_MAX = 16;

export const groupSchema = z.object({
  id: z.string(),
  name: z.string(),
  position: wholeIn({ min: 0, max: MAX_GROUPS - 1 }),
});

export type Group = z.infer<typeof groupSchema>;
