import type { CommandButton } from '../model/button';
import type { ButtonForm } from '../model/buttonForm';
import { putButton, removeButton } from '../model/edits';
import { findButton } from '../model/records';
import type { Lock } from './lock';
import type { Prompts } from './prompts';
import type { RecordsStore } from './records';

/** The changes to buttons that need the user's word first. */
export interface Buttons {
  save(id: string, form: ButtonForm): Promise<boolean>;
  remove(button: CommandButton): Promise<boolean>;
}

export function createButtons(
  records: RecordsStore,
  prompts: Prompts,
  lock: Lock,
): Buttons {
  return {
    async save(id, form) {
      const old = findButton(records.state.getState(), id);
      // Otherwise anyone holding the phone could take the gate off.
      if (
        old?.requireBiometric &&
        !(await lock.confirmOwner(`Change ${old.label}`))
      ) {
        return false;
      }
      return records.apply(
        putButton({ ...form, id, workingDir: form.workingDir || null }),
      );
    },
    async remove(button) {
      const isAgreed = await prompts.warn({
        title: `Delete ${button.label}?`,
        message:
          'The button and its command are deleted. Its runs stay in the log.',
        action: 'Delete',
      });
      return isAgreed && records.apply(removeButton(button.id));
    },
  };
}
