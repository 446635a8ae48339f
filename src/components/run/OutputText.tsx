import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFollowedOutput } from '../../hooks/useFollowedOutput';
import { counted } from '../../model/wording';
import { TABLE_SAMPLE_LINES, tableColumns } from '../../output/tableColumns';
import { plainText } from '../../output/text';
import type { Line, Snapshot } from '../../output/types';
import type { Run } from '../../stores/run/board';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { OutputLine } from './OutputLine';
import { RunNotes } from './RunNotes';
import { Sideways } from './Sideways';

const renderLine: ListRenderItem<Line> = ({ item }) => (
  <OutputLine line={item} />
);

function columnsOf({ lines, isCut }: Snapshot): number {
  // Once lines are being cut, the first ones change at every redraw.
  const sample = isCut ? [] : lines.slice(0, TABLE_SAMPLE_LINES);
  return tableColumns(sample.map(line => plainText(line.spans)));
}

export function OutputText({ run }: { run: Run }): ReactNode {
  const { host, button, progress } = run;
  const { snapshot, isFollowing, scrollHandlers } = useFollowedOutput(
    run.output,
  );
  const list = useRef<FlashListRef<Line>>(null);
  const [maxWidth, setMaxWidth] = useState<number>();
  const folder = button.workingDir === null ? '' : `:${button.workingDir}`;

  function scrollToEnd(): void {
    list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  const keepUp = isFollowing ? scrollToEnd : undefined;
  return (
    <View
      style={styles.text}
      onLayout={({ nativeEvent }) => {
        setMaxWidth(Math.max(0, nativeEvent.layout.width - 2 * space.md));
        keepUp?.();
      }}
    >
      <Sideways columns={columnsOf(snapshot)}>
        <FlashList
          ref={list}
          data={snapshot.lines}
          // By place, so that a flood redraws the same rows and moves none.
          keyExtractor={(_, index) => String(index)}
          renderItem={renderLine}
          drawDistance={80}
          maintainVisibleContentPosition={{ disabled: isFollowing }}
          {...scrollHandlers}
          onContentSizeChange={() => keepUp?.()}
          indicatorStyle="white"
          tabIndex={0}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <View style={{ maxWidth }}>
              <Text variant="mono" tone="faint" numberOfLines={4}>
                {`${host.name}${folder} $ ${button.command}`}
              </Text>
              {snapshot.isCut && (
                <Text variant="mono" tone="warning">
                  Earlier output was cut; showing the last{' '}
                  {counted(snapshot.lines.length, 'line')}.
                </Text>
              )}
            </View>
          }
          ListFooterComponent={
            progress.phase === 'ended' ? (
              <View style={{ maxWidth }}>
                <RunNotes {...progress} />
              </View>
            ) : null
          }
        />
      </Sideways>
      {!isFollowing && (
        <Button
          label="Latest"
          look="primary"
          icon={ArrowDown}
          onPress={() => {
            run.output.follow();
            scrollToEnd();
          }}
          style={styles.latest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  content: { paddingHorizontal: space.md, paddingBottom: space.md },
  latest: { position: 'absolute', right: space.md, bottom: space.md },
});
