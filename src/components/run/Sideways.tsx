import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { darkColors } from '../../theme/colors';
import { radius, space, type } from '../../theme/tokens';

/** Of the monospace font's size. */
const CHARACTER_WIDTH = 0.6;

interface Props {
  columns: number;
  children: ReactNode;
}

/** Fills its parent, and scrolls sideways if `columns` characters need more. */
export function Sideways({ columns, children }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [room, setRoom] = useState(Infinity);
  const [isAtStart, setIsAtStart] = useState(true);
  const character = Math.ceil(type.mono.fontSize * CHARACTER_WIDTH * fontScale);
  const width = columns * character + 2 * space.md;
  return (
    <>
      <ScrollView
        horizontal
        bounces={false}
        indicatorStyle="white"
        tabIndex={0}
        scrollEventThrottle={100}
        onScroll={event => setIsAtStart(event.nativeEvent.contentOffset.x < 1)}
        onLayout={event => setRoom(event.nativeEvent.layout.width)}
        contentContainerStyle={styles.grow}
      >
        <View style={[styles.grow, { width }]}>{children}</View>
      </ScrollView>
      {/* A table that is cut between two columns would look complete. */}
      {isAtStart && width - space.md > room && (
        <View style={styles.more}>
          <ChevronRight color={darkColors.text} size={14} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  more: {
    position: 'absolute',
    top: space.sm,
    right: 0,
    paddingVertical: space.sm,
    borderTopLeftRadius: radius.sm,
    borderBottomLeftRadius: radius.sm,
    backgroundColor: darkColors.hairline,
    pointerEvents: 'none',
  },
});
