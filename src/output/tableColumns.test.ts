import { tableColumns } from './tableColumns';

it('gives the width of the widest aligned line', () => {
  const table = [
    'Filesystem  Size Mounted on',
    '/dev/sda1    40G /srv/media/photos  ',
  ];
  expect(tableColumns([...table, 'prose '.repeat(30)])).toBe(34);
});

it.each([
  [[]],
  [['sudo: a password is required', '  indented, but no table']],
  [['[####......]  40%  48 MB/s']],
  [Array(2).fill('a  b'.repeat(100))],
])('leaves other output to wrap: case %#', lines => {
  expect(tableColumns(lines)).toBe(0);
});
