import { findMatch, foldCase, otherCases } from './search';

test.each([
  ['Disk space', 'disk', 'Disk'],
  ['the Disk', ' disk ', 'Disk'],
  ['ÜBER', 'ü', 'Ü'],
  ['Ошибка диска', 'ОШИБКА', 'Ошибка'],
  ['ΟΔΟΣΤΡΩΜΑ', 'οδος', 'ΟΔΟΣ'],
  ['İİ İzmir', 'izmir', 'İzmir'],
  ['😀 100% (a.*b)', '% (a.*', '% (a.*'],
])('finds in %j the query %j', (text, query, found) => {
  const { start, end } = findMatch(text, query);
  expect(text.slice(start, end)).toBe(found);
});

test.each(['', ' ', 'u', '.'])('does not find %j', query => {
  expect(findMatch('ü ber', query)).toBeNull();
});

test('every character folds in place, and can be traced back', () => {
  const wrong = [];
  // No later plane has letters with case.
  for (let code = 0; code < 0x20000; code++) {
    const character = String.fromCodePoint(code);
    const folded = foldCase(character);
    const isRight =
      folded === character ||
      (folded.length === character.length &&
        foldCase(folded) === folded &&
        otherCases(folded).includes(character));
    if (!isRight) wrong.push(character);
  }
  expect(wrong).toEqual([]);
});
