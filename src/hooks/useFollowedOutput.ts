import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import type {
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollViewProps,
} from 'react-native';
import type { Snapshot } from '../output/types';
import type { LiveOutput } from '../stores/run/liveOutput';

const NEAR_END = 24;

const ignore: LiveOutput['subscribe'] = () => () => {};

interface FollowedOutput {
  snapshot: Snapshot;
  isFollowing: boolean;
  scrollHandlers: Pick<
    ScrollViewProps,
    'onScroll' | 'onScrollBeginDrag' | 'onScrollEndDrag'
  >;
}

/** Follows the output while it is in view, until the user scrolls up. */
export function useFollowedOutput(output: LiveOutput): FollowedOutput {
  const subscribe = useIsFocused() ? output.subscribe : ignore;
  const last = useRef({ offset: 0, end: 0 });
  const isDragging = useRef(false);
  useEffect(() => () => output.follow(), [output]);

  function onScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const end =
      nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    // The offset also falls when lines turn out shorter than the list guessed.
    const hasScrolledUp =
      offset < last.current.offset && end === last.current.end;
    last.current = { offset, end };
    if (isDragging.current) return;
    if (end - offset < NEAR_END) output.follow();
    else if (hasScrolledUp) output.hold();
  }

  return {
    snapshot: useSyncExternalStore(subscribe, output.snapshot),
    isFollowing: useSyncExternalStore(subscribe, output.isFollowing),
    scrollHandlers: {
      onScroll,
      // Or new output would pull the text out from under a slow finger.
      onScrollBeginDrag() {
        isDragging.current = true;
        output.hold();
      },
      onScrollEndDrag(event) {
        isDragging.current = false;
        onScroll(event);
      },
    },
  };
}
