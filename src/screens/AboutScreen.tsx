import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import manifest from '../../package.json';
import { AppIcon } from '../components/ui/AppIcon';
import { Brackets } from '../components/ui/Brackets';
import { ScrollBody, StackPage } from '../components/ui/Page';
import { RowCard } from '../components/ui/Section';
import { Text } from '../components/ui/Text';
import { space } from '../theme/tokens';

const PROMISES = {
  'No data is collected':
    'Thumbshell has no account, back end, telemetry, analytics or ads.',
  'Straight to your server':
    'The only network traffic is SSH, from this device to the hosts that you add.',
  'Secrets stay here':
    'Passwords and keys are kept in this device’s secure store, and never sync to the cloud.',
};

export function AboutScreen(): ReactNode {
  return (
    <StackPage title="About">
      <ScrollBody>
        <Brackets style={styles.identity}>
          <AppIcon size={88} />
          <Text variant="title">Thumbshell</Text>
          <Text variant="label" tone="faint">
            Version {manifest.version}
          </Text>
        </Brackets>
        <RowCard>
          {Object.entries(PROMISES).map(([title, text]) => (
            <View key={title} style={styles.promise}>
              <Text variant="strong">{title}</Text>
              <Text tone="soft">{text}</Text>
            </View>
          ))}
        </RowCard>
        <Text variant="small" tone="faint">
          Set in Geist, Geist Mono and Source Serif 4, under the SIL Open Font
          License.
        </Text>
      </ScrollBody>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: space.sm, paddingVertical: space.xxl },
  promise: { gap: 2, padding: 14 },
});
