import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';
import { Text } from './Text';

export function Code({ text }: { text: string }): ReactNode {
  return (
    <View style={useStyles().well}>
      <Text variant="mono" selectable>
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  well: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.well,
  },
}));
