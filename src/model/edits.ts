import { type CommandButton, LABEL_MAX } from './button';
import { firstCharacters } from './fields';
import type { Group } from './group';
import { type Host, type HostKey, withHostKey } from './host';
import { buttonsIn, newId, type Records } from './records';
import type { Settings } from './settings';

/** A change that leaves the records consistent with each other. */
export type Edit = (records: Records) => Records;

interface Identified {
  id: string;
}

function upsert<Item extends Identified>(items: Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map(old => (old.id === item.id ? item : old))
    : [...items, item];
}

function without<Item extends Identified>(items: Item[], id: string): Item[] {
  return items.filter(item => item.id !== id);
}

function swap<Item extends Identified>(
  items: Item[],
  a: Item,
  b: Item,
): Item[] {
  return items.map(item =>
    item.id === a.id ? b : item.id === b.id ? a : item,
  );
}

function withButtons(records: Records, buttons: CommandButton[]): Records {
  const counts = new Map<string, number>();
  return {
    ...records,
    buttons: buttons.map(button => {
      const position = counts.get(button.groupId) ?? 0;
      counts.set(button.groupId, position + 1);
      return position === button.position ? button : { ...button, position };
    }),
  };
}

function withGroups(records: Records, groups: Group[]): Records {
  return {
    ...records,
    groups: groups.map((group, position) => ({ ...group, position })),
  };
}

export function changeSettings(changes: Partial<Settings>): Edit {
  return records => ({
    ...records,
    settings: { ...records.settings, ...changes },
  });
}

export function putHost(host: Host): Edit {
  return records => {
    const saved = { ...records, hosts: upsert(records.hosts, host) };
    return records.hosts.length === 0
      ? changeSettings({ activeHostId: host.id })(saved)
      : saved;
  };
}

export function setHostKey(id: string, key: HostKey | null): Edit {
  return records => ({
    ...records,
    hosts: records.hosts.map(host =>
      host.id === id ? withHostKey(host, key) : host,
    ),
  });
}

export function removeHost(id: string): Edit {
  return records => {
    const left = {
      ...records,
      hosts: without(records.hosts, id),
      // These now run on whichever host is active, so they must ask first.
      buttons: records.buttons.map(button =>
        button.pinnedHostId === id
          ? { ...button, pinnedHostId: null, confirmBeforeRun: true }
          : button,
      ),
    };
    return records.settings.activeHostId === id
      ? changeSettings({ activeHostId: null })(left)
      : left;
  };
}

/** A button keeps its place, or goes last in a group that it is new to. */
export function putButton(button: Omit<CommandButton, 'position'>): Edit {
  return records => {
    const staying = records.buttons.filter(
      old => old.id !== button.id || old.groupId === button.groupId,
    );
    return withButtons(records, upsert(staying, { ...button, position: 0 }));
  };
}

export function duplicateButton(original: CommandButton): Edit {
  const suffix = ' copy';
  const stem = firstCharacters(original.label, LABEL_MAX - suffix.length);
  const copy = {
    ...original,
    id: newId(),
    label: stem.trim() + suffix,
  };
  return records =>
    withButtons(
      records,
      records.buttons.flatMap(button =>
        button.id === original.id ? [button, copy] : button,
      ),
    );
}

export function removeButton(id: string): Edit {
  return records => withButtons(records, without(records.buttons, id));
}

export function swapButtons(a: CommandButton, b: CommandButton): Edit {
  return records => withButtons(records, swap(records.buttons, a, b));
}

export function putGroup(group: Omit<Group, 'position'>): Edit {
  return records =>
    withGroups(records, upsert(records.groups, { ...group, position: 0 }));
}

export function swapGroups(a: Group, b: Group): Edit {
  return records => withGroups(records, swap(records.groups, a, b));
}

/** Its buttons go to the first group that is left. The last group stays. */
export function removeGroup(id: string): Edit {
  return records => {
    const left = without(records.groups, id);
    const [heir] = left;
    if (!heir) return records;
    return withButtons(withGroups(records, left), [
      ...records.buttons.filter(button => button.groupId !== id),
      ...buttonsIn(records, id).map(button => ({
        ...button,
        groupId: heir.id,
      })),
    ]);
  };
}
