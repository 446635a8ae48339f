import { blankButtonForm } from './buttonForm';
import {
  duplicateButton,
  putButton,
  putGroup,
  removeButton,
  removeGroup,
  swapButtons,
  swapGroups,
} from './edits';
import {
  buttonsIn,
  findButton,
  firstLaunchRecords,
  recordsSchema,
} from './records';

const button = (id, groupId) => ({
  ...blankButtonForm(firstLaunchRecords()),
  id,
  label: id,
  groupId,
});
const start = [
  putGroup({ id: 'one', name: 'One' }),
  putGroup({ id: 'two', name: 'Two' }),
  putButton(button('a', 'one')),
  putButton(button('b', 'one')),
  putButton(button('c', 'two')),
].reduce((records, edit) => edit(records), {
  ...firstLaunchRecords(),
  groups: [],
});

function after(edit) {
  const records = recordsSchema.parse(edit(start));
  return records.groups
    .map(
      ({ id, position }) =>
        `${id}${position}: ${buttonsIn(records, id).map(each => each.label + each.position)}`,
    )
    .join(' | ');
}

const [a, b] = start.buttons;

it.each([
  ['edits in place', putButton({ ...a, label: 'z' }), 'one0: z0,b1 | two1: c0'],
  [
    'moves to the end of another group',
    putButton({ ...a, groupId: 'two' }),
    'one0: b0 | two1: c0,a1',
  ],
  [
    'duplicates beside the original',
    duplicateButton(a),
    'one0: a0,a copy1,b2 | two1: c0',
  ],
  ['deletes', removeButton('a'), 'one0: b0 | two1: c0'],
  ['reorders buttons', swapButtons(a, b), 'one0: b0,a1 | two1: c0'],
  ['reorders groups', swapGroups(...start.groups), 'two0: c0 | one1: a0,b1'],
  ["hands on a deleted group's buttons", removeGroup('one'), 'two0: c0,a1,b2'],
])('%s, and keeps positions gapless', (_, edit, expected) => {
  expect(after(edit)).toBe(expected);
});

it('keeps the gate on a duplicate, and its label within the limit', () => {
  const gated = {
    ...findButton(start, 'a'),
    label: '🔥'.repeat(24),
    requireBiometric: true,
  };
  expect(duplicateButton(gated)(start).buttons[1]).toMatchObject({
    label: `${'🔥'.repeat(19)} copy`,
    requireBiometric: true,
  });
});

it('never removes the last group', () => {
  expect(
    after(records => removeGroup('two')(removeGroup('one')(records))),
  ).toBe('two0: c0,a1,b2');
});
