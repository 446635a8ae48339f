import type { LucideIcon } from 'lucide-react-native';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasSecret } from '../../hooks/useHasSecret';
import { useRecords } from '../../hooks/useStores';
import { describeLogin, type Host } from '../../model/host';
import type { Tone } from '../../theme/colors';
import { themedStyles, useTheme } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';
import { Status } from '../ui/Status';
import { card } from '../ui/surfaces';
import { Text } from '../ui/Text';

interface FactProps {
  icon: LucideIcon;
  tone: Tone;
  children: ReactNode;
}

function Fact({ icon: Icon, tone, children }: FactProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon color={colors[tone]} size={16} />
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

export function HostCard({ host }: { host: Host }): ReactNode {
  const styles = useStyles();
  const isActive = useRecords(
    ({ settings }) => settings.activeHostId === host.id,
  );
  const hasSecret = useHasSecret(host);
  return (
    <View style={styles.card}>
      <View style={[styles.row, styles.title]}>
        <Text variant="heading" style={styles.name}>
          {host.name}
        </Text>
        {isActive && (
          <View style={styles.badge}>
            <Status tone="action" label="Active" />
          </View>
        )}
      </View>
      <Text variant="mono" tone="soft">
        {describeLogin(host)}
      </Text>
      <View style={styles.rule} />
      {host.hostKeyFingerprint === null ? (
        <Fact icon={ShieldAlert} tone="warning">
          <Text variant="small" tone="warning">
            No host key saved yet
          </Text>
        </Fact>
      ) : (
        <Fact icon={ShieldCheck} tone="good">
          <Text variant="mono" tone="faint" numberOfLines={1}>
            {host.hostKeyFingerprint}
          </Text>
        </Fact>
      )}
      {!hasSecret && (
        <Fact icon={KeyRound} tone="bad">
          <Text variant="small" tone="bad">
            Its {host.authType} is not on this device. Tap to enter it.
          </Text>
        </Fact>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    ...card(colors),
    cursor: 'pointer',
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  name: { maxWidth: '100%' },
  fill: { flex: 1 },
  badge: {
    alignSelf: 'flex-start',
    marginVertical: 2,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radius.xs,
    borderColor: colors.outline,
  },
  rule: {
    height: 1,
    marginVertical: space.xs,
    backgroundColor: colors.hairline,
  },
}));
