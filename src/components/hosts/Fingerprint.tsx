import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function Fingerprint({
  title,
  value,
}: {
  title: string;
  value: string;
}): ReactNode {
  return (
    <Section title={title}>
      <Text variant="mono" selectable style={styles.value}>
        {value}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  value: { fontSize: 14, lineHeight: 21 },
});
