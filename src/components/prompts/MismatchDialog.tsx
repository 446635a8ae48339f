import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRecords } from '../../hooks/useStores';
import { keyFamily } from '../../model/host';
import { findHost } from '../../model/records';
import type { HostKeyQuestion, Prompt } from '../../stores/prompts';
import { space } from '../../theme/tokens';
import { Fingerprint } from '../hosts/Fingerprint';
import { Brackets } from '../ui/Brackets';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';

/** Offers no way to connect: that takes "Forget host key" in the editor. */
export function MismatchDialog({
  question,
  answer,
}: Prompt<HostKeyQuestion>): ReactNode {
  const { host, offered } = question;
  const navigation = useNavigation();
  const isSaved = useRecords(
    records => findHost(records, host.id) !== undefined,
  );

  function edit(): void {
    answer(false);
    if (isSaved) navigation.navigate('HostEditor', { hostId: host.id });
  }

  return (
    <Dialog
      overline={{ text: 'Connection blocked', tone: 'bad' }}
      title="Host key mismatch"
      action={{ label: 'Edit host', look: 'outline', onPress: edit }}
      onCancel={() => answer(false)}
    >
      <Text tone="soft">
        {host.name} showed a different key. Either it was rebuilt, or someone is
        posing as it. Your {host.authType} was not used.
      </Text>
      <Brackets style={styles.keys}>
        <Fingerprint
          title={`Saved · ${keyFamily(host.hostKeyType)}`}
          value={host.hostKeyFingerprint ?? ''}
        />
        <Fingerprint
          title={`New · ${keyFamily(offered.keyType)}`}
          value={offered.fingerprint}
        />
      </Brackets>
      <Text variant="small" tone="faint">
        If you changed the key yourself, choose “Forget host key” in the host
        editor.
      </Text>
    </Dialog>
  );
}

const styles = StyleSheet.create({ keys: { gap: space.md } });
