import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { brand } from '../../theme/colors';
import { themedStyles } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';
import { AppIcon } from '../ui/AppIcon';
import { Text } from '../ui/Text';

/** Fills the window and shows nothing of the user's. */
export function LockCover({
  label,
  children,
}: {
  label: string;
  children?: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View role="region" aria-label={label} style={styles.cover}>
      <View style={[styles.disc, styles.blueDisc]} />
      <View style={[styles.disc, styles.yellowDisc]} />
      <ScrollView contentContainerStyle={styles.centre} bounces={false}>
        <AppIcon size={104} />
        <Text variant="title" role="heading" style={styles.name}>
          Thumbshell
        </Text>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cover: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
  disc: {
    position: 'absolute',
    width: 340,
    height: 340,
    borderRadius: radius.round,
    opacity: 0.22,
  },
  blueDisc: { top: -130, right: -130, backgroundColor: brand.blue },
  yellowDisc: { bottom: -160, left: -160, backgroundColor: brand.yellow },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  name: { fontSize: 38, lineHeight: 48 },
}));
