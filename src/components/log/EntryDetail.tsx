import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { type ReactNode, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useLogEntry } from '../../hooks/useLog';
import { useStores } from '../../hooks/useStores';
import { findMatch } from '../../model/search';
import { tableColumns } from '../../output/tableColumns';
import { darkColors } from '../../theme/colors';
import { darkTheme, ThemeContext, themedStyles } from '../../theme/theme';
import { radius, space, TOUCH } from '../../theme/tokens';
import { Sideways } from '../run/Sideways';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Loading } from '../ui/Loading';
import { terminal } from '../ui/surfaces';
import { Text } from '../ui/Text';
import { EntrySummary } from './EntrySummary';
import { Highlighted } from './Highlighted';
import { toBlocks } from './model';

export function EntryDetail({ entryId }: { entryId: string }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const entry = useLogEntry(entryId);
  const query = useStore(
    useStores().logSearch.state,
    ({ results }) => results?.filter.text ?? '',
  );
  const blocks = useMemo(
    () => (entry?.output ? toBlocks(entry.output) : []),
    [entry],
  );
  const matchIndex = useMemo(
    () => blocks.findIndex(block => findMatch(block, query)),
    [blocks, query],
  );
  const list = useRef<FlashListRef<string>>(null);

  function jump(): void {
    if (matchIndex < 0) list.current?.scrollToEnd({ animated: false });
    else void list.current?.scrollToIndex({ index: matchIndex });
  }

  if (entry === undefined) return <Loading />;
  if (entry === null) {
    return (
      <EmptyState
        title="This run can’t be shown"
        message="It may have been cleared from the log."
      />
    );
  }
  return (
    <FlashList
      ref={list}
      data={blocks}
      contentContainerStyle={{
        paddingHorizontal: space.lg,
        paddingBottom: space.lg + bottom,
      }}
      ListHeaderComponent={
        <>
          <EntrySummary entry={entry} />
          <View style={[styles.output, styles.top]}>
            <ThemeContext value={darkTheme}>
              <Text variant="label" tone="faint">
                {blocks.length > 0 ? 'Output' : 'No output'}
              </Text>
              {blocks.length > 1 && (
                <Button
                  label={matchIndex < 0 ? 'End' : 'First match'}
                  icon={ArrowDown}
                  look="bare"
                  onPress={jump}
                />
              )}
            </ThemeContext>
          </View>
        </>
      }
      renderItem={({ item }) => (
        <View style={styles.output}>
          <Sideways columns={tableColumns(item.split('\n'))}>
            <Text variant="mono" selectable style={styles.text}>
              {/* The space gives a last empty line its height. */}
              <Highlighted text={`${item} `} query={query} />
            </Text>
          </Sideways>
        </View>
      )}
      ListFooterComponent={<View style={[styles.output, styles.bottom]} />}
    />
  );
}

const useStyles = themedStyles(theme => {
  const { borderWidth } = terminal(theme);
  return {
    output: {
      ...terminal(theme),
      borderTopWidth: 0,
      borderBottomWidth: 0,
    },
    top: {
      minHeight: TOUCH,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingLeft: space.md,
      borderTopWidth: borderWidth,
      borderTopLeftRadius: radius.md,
      borderTopRightRadius: radius.md,
    },
    text: { paddingHorizontal: space.md, color: darkColors.text },
    bottom: {
      height: radius.md,
      borderBottomWidth: borderWidth,
      borderBottomLeftRadius: radius.md,
      borderBottomRightRadius: radius.md,
    },
  };
});
