import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppIcon } from '../components/ui/AppIcon';
import { Text } from '../components/ui/Text';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { themedStyles, useTheme } from '../theme/theme';
import { OUTLINE, radius, space } from '../theme/tokens';

/** A bar along the bottom of a phone; a rail down the side of anything wider. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { tabs } = useWindowLayout();
  const isBar = tabs === 'bar';
  const edges = {
    paddingTop: isBar ? 0 : insets.top,
    paddingRight: isBar ? insets.right : 0,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    <View
      style={[styles.frame, isBar ? styles.barFrame : styles.railFrame, edges]}
    >
      {tabs === 'rail' && (
        <View style={styles.identity}>
          <AppIcon size={34} />
          <Text variant="heading" maxFontSizeMultiplier={1}>
            Thumbshell
          </Text>
        </View>
      )}
      <View
        role="tablist"
        aria-label="Sections"
        style={isBar ? styles.bar : styles.rail}
      >
        {state.routes.map(({ key, name }, index) => {
          const focused = index === state.index;
          const tone = focused ? 'action' : 'faint';
          return (
            <Pressable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={focused}
              onPress={() => navigation.navigate(name)}
              style={({ pressed }) => [
                styles.tab,
                isBar && styles.barTab,
                tabs === 'rail' && styles.wideTab,
                (pressed || (focused && !isBar)) && styles.marked,
              ]}
            >
              {descriptors[key]?.options.tabBarIcon?.({
                focused,
                color: colors[tone],
                size: 22,
              })}
              <Text variant="label" tone={tone} maxFontSizeMultiplier={1.15}>
                {name}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { borderColor: colors.outline, backgroundColor: colors.card },
  barFrame: { borderTopWidth: OUTLINE },
  railFrame: { borderRightWidth: OUTLINE },
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.lg,
    paddingRight: space.xxl,
    paddingBottom: space.sm,
  },
  bar: { flexDirection: 'row' },
  rail: { gap: space.sm, padding: space.sm, paddingTop: space.md },
  tab: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.sm,
  },
  barTab: { flex: 1, paddingHorizontal: 0 },
  wideTab: { flexDirection: 'row', gap: space.md, padding: 14 },
  marked: { backgroundColor: colors.well },
}));
