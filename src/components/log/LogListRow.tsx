import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { LogRow } from '../../model/logEntry';
import { describeDuration, STATUS_NAMES } from '../../model/wording';
import { statusTones } from '../../theme/colors';
import { themedStyles } from '../../theme/theme';
import { OUTLINE, radius, space } from '../../theme/tokens';
import { Status } from '../ui/Status';
import { Text } from '../ui/Text';
import { Highlighted } from './Highlighted';
import { describeTime } from './model';

interface Props {
  row: LogRow;
  query: string;
  isFirst: boolean;
  isLast: boolean;
  isOpen: boolean;
  onOpen: (entryId: string) => void;
}

export const LogListRow = memo(function LogListRow({
  row,
  query,
  isFirst,
  isLast,
  isOpen,
  onOpen,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      onPress={() => onOpen(row.id)}
      style={({ pressed }) => [
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        (pressed || isOpen) && styles.open,
      ]}
    >
      <View style={[styles.content, !isFirst && styles.divided]}>
        <View style={styles.title}>
          <Text variant="strong" style={styles.label}>
            <Highlighted text={row.buttonLabel} query={query} />
          </Text>
          <Status
            tone={statusTones[row.status]}
            label={STATUS_NAMES[row.status]}
          />
        </View>
        <Text variant="small" tone="faint">
          {describeTime(row.startedAt)} ·{' '}
          <Highlighted text={row.hostName} query={query} /> ·{' '}
          {describeDuration(row.durationMs)}
        </Text>
        {row.excerpt !== null && (
          <Text variant="mono" tone="soft" numberOfLines={1}>
            <Highlighted text={row.excerpt} query={query} />
          </Text>
        )}
      </View>
    </Pressable>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  row: {
    borderLeftWidth: OUTLINE,
    borderRightWidth: OUTLINE,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: OUTLINE,
    borderTopLeftRadius: radius.md,
    borderTopRightRadius: radius.md,
  },
  last: {
    marginBottom: space.lg,
    borderBottomWidth: OUTLINE,
    borderBottomLeftRadius: radius.md,
    borderBottomRightRadius: radius.md,
  },
  open: { backgroundColor: colors.well },
  content: { gap: 2, paddingHorizontal: 14, paddingVertical: 10 },
  // No taller for its hairline: the list ignores a change of one pixel.
  divided: { paddingTop: 9, borderTopWidth: 1, borderColor: colors.hairline },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
}));
