import { Children, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { themedStyles } from '../../theme/theme';
import { space } from '../../theme/tokens';
import { card } from './surfaces';
import { Text } from './Text';

interface Props {
  title: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Section({ title, children, style }: Props): ReactNode {
  return (
    <View style={[useStyles().section, style]}>
      <Text variant="label" tone="faint">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** An outlined card with a hairline between its rows. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.map(children, (row, index) => (
        <View style={index > 0 && styles.divided}>{row}</View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  section: { gap: space.xs },
  card: { ...card(colors), overflow: 'hidden' },
  divided: { borderTopWidth: 1, borderColor: colors.hairline },
}));
