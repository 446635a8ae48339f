import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFollowedOutput } from '../../hooks/useFollowedOutput';
import { counted } from '../../model/wording';
import type { Line } from '../../output/types';
import type { Run } from '../../stores/run/board';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { OutputLine } from './OutputLine';
import { RunNotes } from './RunNotes';

const renderLine: ListRenderItem<Line> = ({ item }) => (
  <OutputLine line={item} />
);

export function OutputText({ run }: { run: Run }): ReactNode {
  const { host, button, progress } = run;
  const { snapshot, isFollowing, scrollHandlers } = useFollowedOutput(
    run.output,
  );
  const list = useRef<FlashListRef<Line>>(null);
  const folder = button.workingDir === null ? '' : `:${button.workingDir}`;

  function scrollToEnd(): void {
    list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  const keepUp = isFollowing ? scrollToEnd : undefined;
  return (
    <View style={styles.text} onLayout={() => keepUp?.()}>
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
          <>
            <Text variant="mono" tone="faint" numberOfLines={4}>
              {`${host.name}${folder} $ ${button.command}`}
            </Text>
            {snapshot.isCut && (
              <Text variant="mono" tone="warning">
                Earlier output was cut; showing the last{' '}
                {counted(snapshot.lines.length, 'line')}.
              </Text>
            )}
          </>
        }
        ListFooterComponent={
          progress.phase === 'ended' ? <RunNotes {...progress} /> : null
        }
      />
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
