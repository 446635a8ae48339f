import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRecords, useStores } from '../../hooks/useStores';
import { describeLogin } from '../../model/host';
import { activeHost } from '../../model/records';
import { NO_SESSION, type Session } from '../../stores/sessions';
import type { Tone } from '../../theme/colors';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Note } from '../ui/Note';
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
  const { hosts, sessions } = useStores();
  const host = useRecords(activeHost);
  const { state, lastError } = useStore(
    sessions.state,
    all => (host && all[host.id]) ?? NO_SESSION,
  );
  const isOpen = state === 'connected' || state === 'connecting';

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
        />
      </View>
      <View style={styles.row} aria-live="polite">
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
      {lastError !== null && <Note kind="problem" text={lastError} />}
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
  login: { flex: 1 },
});
