import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActiveSession } from '../../hooks/useActiveSession';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRecords, useStores } from '../../hooks/useStores';
import { describeLogin } from '../../model/host';
import { activeHost } from '../../model/records';
import type { Session } from '../../stores/sessions';
import type { Tone } from '../../theme/colors';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Status } from '../ui/Status';
import { Text } from '../ui/Text';
import { HostSelector } from './HostSelector';

const STATES: Record<Session['state'], { label: string; tone: Tone }> = {
  disconnected: { label: 'Disconnected', tone: 'faint' },
  connecting: { label: 'Connecting', tone: 'warning' },
  connected: { label: 'Connected', tone: 'good' },
  failed: { label: 'Failed', tone: 'bad' },
};

export function ConnectionHeader(): ReactNode {
  const { hosts } = useStores();
  const host = useRecords(activeHost);
  const { state, lastError } = useActiveSession();
  const isOpen = state === 'connected' || state === 'connecting';
  useAnnouncement(state === 'connected' ? STATES[state].label : lastError);

  function toggle(): void {
    if (!host) return;
    if (isOpen) void hosts.disconnect(host);
    else hosts.connect(host);
  }

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <HostSelector active={host} />
        <Button
          label={isOpen ? 'Disconnect' : 'Connect'}
          isDisabled={!host}
          onPress={toggle}
          style={styles.toggle}
        />
      </View>
      <View style={styles.row}>
        <Status {...STATES[state]} />
        {host && (
          <Text
            variant="mono"
            tone="faint"
            numberOfLines={1}
            style={styles.login}
          >
            {describeLogin(host)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  // As wide for either word, or a long name would wrap anew and move the grid.
  toggle: { minWidth: 116 },
  login: { flex: 1 },
});
