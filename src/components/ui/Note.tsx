import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { themedStyles, useTheme } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';
import { Text } from './Text';

const KINDS = {
  advice: [Lightbulb, 'warning'],
  fact: [Info, 'soft'],
  problem: [CircleAlert, 'bad'],
  success: [CircleCheck, 'good'],
} satisfies Record<string, [LucideIcon, Tone]>;

interface Props {
  kind: keyof typeof KINDS;
  text: string;
  /** A button that acts on the note. */
  children?: ReactNode;
}

export function Note({ kind, text, children }: Props): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const [Icon, tone] = KINDS[kind];
  return (
    <View style={styles.note}>
      <Icon color={colors[tone]} size={18} />
      <Text variant="small" style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.well,
  },
  text: { flex: 1 },
}));
