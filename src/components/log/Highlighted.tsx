import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { findMatch } from '../../model/search';
import { brand } from '../../theme/colors';

/** Goes inside a Text. Marks the first place that matches the search. */
export function Highlighted({
  text,
  query,
}: {
  text: string;
  query: string;
}): ReactNode {
  const match = findMatch(text, query);
  if (!match) return text;
  return (
    <>
      {text.slice(0, match.start)}
      <Text style={styles.match}>{text.slice(match.start, match.end)}</Text>
      {text.slice(match.end)}
    </>
  );
}

const styles = StyleSheet.create({
  match: { color: brand.ink, backgroundColor: brand.yellow },
});
