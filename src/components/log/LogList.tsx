import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useStores } from '../../hooks/useStores';
import { type LogResults, NO_FILTER } from '../../stores/logSearch';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { LogListRow } from './LogListRow';
import { type LogItem, withDayHeadings } from './model';

interface Props {
  results: LogResults;
  openId?: string;
  onOpen: (entryId: string) => void;
}

export function LogList({ results, openId, onOpen }: Props): ReactNode {
  const { logSearch } = useStores();
  const items = useMemo(() => withDayHeadings(results.rows), [results]);
  const list = useRef<FlashListRef<LogItem>>(null);

  useEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [results.filter]);

  if (items.length === 0) {
    return (
      <EmptyState
        title="No matching runs"
        message="Search looks in labels, commands, host names and output."
      >
        <Button
          label="Show all runs"
          onPress={() => logSearch.setFilter(NO_FILTER)}
        />
      </EmptyState>
    );
  }
  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={() => void logSearch.loadMore()}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.content}
      renderItem={({ item }) =>
        item.kind === 'day' ? (
          <Text variant="label" tone="faint" role="heading" style={styles.day}>
            {item.title}
          </Text>
        ) : (
          <LogListRow
            row={item.row}
            query={results.filter.text}
            isFirst={item.isFirst}
            isLast={item.isLast}
            isOpen={item.row.id === openId}
            onOpen={onOpen}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg },
  day: { paddingBottom: space.sm },
});
