import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useRecords, useStores } from '../../hooks/useStores';
import { describeLogin, type Host } from '../../model/host';
import { useTheme } from '../../theme/theme';
import { space, TOUCH } from '../../theme/tokens';
import { ChoiceSheet } from '../ui/ChoiceSheet';
import { Text } from '../ui/Text';

/** Longer names step down in size: which host is active must not be cut off. */
const TITLE_FITS = 11;
const HEADING_FITS = 22;

export function HostSelector({ active }: { active?: Host }): ReactNode {
  const { colors } = useTheme();
  const { hosts } = useStores();
  const all = useRecords(records => records.hosts);
  const [isOpen, setIsOpen] = useState(false);
  const name = active?.name ?? (all.length > 0 ? 'Choose host' : 'No host');

  function activate(id: string | null): void {
    const host = all.find(candidate => candidate.id === id);
    if (host) void hosts.activate(host);
  }

  return (
    <View style={styles.selector}>
      <Pressable
        role="button"
        aria-label={`Active host: ${name}`}
        disabled={all.length === 0}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      >
        <Text
          variant={name.length > TITLE_FITS ? 'heading' : 'title'}
          maxFontSizeMultiplier={1.3}
          numberOfLines={4}
          style={[styles.name, name.length > HEADING_FITS && styles.long]}
        >
          {name}
        </Text>
        {all.length > 0 && (
          <ChevronDown color={colors.text} size={22} style={styles.chevron} />
        )}
      </Pressable>
      {isOpen && (
        <ChoiceSheet
          label="Active host"
          options={all.map(host => ({
            value: host.id,
            label: host.name,
            detail: describeLogin(host),
          }))}
          value={active?.id ?? null}
          onChange={activate}
          onClosed={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { flex: 1 },
  target: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  pressed: { opacity: 0.6 },
  name: { flexShrink: 1 },
  long: { fontSize: 17, lineHeight: 20 },
  chevron: { flexShrink: 0 },
});
