import { putGroup, removeGroup } from '../model/edits';
import { uniqueNameField } from '../model/fields';
import { type Group, GROUP_NAME_MAX, MAX_GROUPS } from '../model/group';
import { buttonsIn, newId } from '../model/records';
import { counted } from '../model/wording';
import type { Notices } from './notices';
import type { Prompts } from './prompts';
import type { RecordsStore } from './records';

export interface Groups {
  add(): void;
  rename(group: Group): void;
  remove(group: Group): Promise<void>;
}

export function createGroups(
  records: RecordsStore,
  prompts: Prompts,
  notices: Notices,
): Groups {
  function othersThan(id: string): Group[] {
    return records.state.getState().groups.filter(group => group.id !== id);
  }

  function askName(title: string, id: string, initial: string): void {
    const taken = othersThan(id).map(group => group.name);
    if (taken.length >= MAX_GROUPS) {
      return notices.show(
        `You can have up to ${MAX_GROUPS} groups. Delete one to make room.`,
      );
    }
    void prompts.ask({
      kind: 'input',
      title,
      label: 'Name',
      initial,
      limit: GROUP_NAME_MAX,
      submit(text) {
        const name = uniqueNameField('group', GROUP_NAME_MAX, taken).safeParse(
          text,
        );
        if (name.success && records.apply(putGroup({ id, name: name.data })))
          return null;
        return name.error?.issues[0]?.message ?? 'Could not save';
      },
    });
  }

  return {
    add: () => askName('New group', newId(), ''),
    rename: group => askName('Rename group', group.id, group.name),
    async remove(group) {
      const [heir] = othersThan(group.id);
      if (!heir) return;
      const { length } = buttonsIn(records.state.getState(), group.id);
      const isAgreed = await prompts.warn({
        title: `Delete ${group.name}?`,
        message:
          length === 0
            ? 'It has no buttons.'
            : `Its ${counted(length, 'button')} will move to ${heir.name}.`,
        action: 'Delete',
      });
      if (isAgreed) records.apply(removeGroup(group.id));
    },
  };
}
