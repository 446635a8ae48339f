import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';
import { themedStyles, useTheme } from '../../theme/theme';
import { space, TOUCH, type } from '../../theme/tokens';

interface Props {
  label: string;
  icon?: LucideIcon;
  isChosen?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  icon: Icon,
  isChosen = false,
  onPress,
}: Props): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const ink = isChosen ? colors.page : colors.text;
  return (
    <PaperChip
      mode={isChosen ? 'flat' : 'outlined'}
      selected={isChosen}
      showSelectedCheck={false}
      icon={Icon && (() => <Icon color={ink} size={16} style={styles.icon} />)}
      onPress={onPress}
      style={styles.chip}
      textStyle={[styles.label, !Icon && styles.alone]}
      maxFontSizeMultiplier={1.5}
    >
      {label}
    </PaperChip>
  );
}

export function Chips({ children, style }: ViewProps): ReactNode {
  return <View style={[useStyles().chips, style]}>{children}</View>;
}

const useStyles = themedStyles(({ colors }) => ({
  chips: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
  },
  chip: {
    borderWidth: 1,
    borderRadius: TOUCH / 2,
    borderColor: colors.outline,
  },
  icon: { marginLeft: space.xs },
  alone: { marginLeft: 14 },
  label: {
    minHeight: 0,
    marginRight: 14,
    marginVertical: (TOUCH - type.smallStrong.lineHeight) / 2 - 1,
  },
}));
