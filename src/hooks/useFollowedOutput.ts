import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { Snapshot } from '../output/types';
import type { LiveOutput } from '../stores/run/liveOutput';

const NEAR_END = 24;

const ignore: LiveOutput['subscribe'] = () => () => {};

interface FollowedOutput {
  snapshot: Snapshot;
  isFollowing: boolean;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Follows the output while it is in view, until the user scrolls up. */
export function useFollowedOutput(output: LiveOutput): FollowedOutput {
  const subscribe = useIsFocused() ? output.subscribe : ignore;
  const lastOffset = useRef(0);
  useEffect(() => () => output.follow(), [output]);

  return {
    snapshot: useSyncExternalStore(subscribe, output.snapshot),
    isFollowing: useSyncExternalStore(subscribe, output.isFollowing),
    onScroll({
      nativeEvent: { contentOffset, contentSize, layoutMeasurement },
    }) {
      const gap =
        contentSize.height - layoutMeasurement.height - contentOffset.y;
      if (gap < NEAR_END) output.follow();
      else if (contentOffset.y < lastOffset.current) output.hold();
      lastOffset.current = contentOffset.y;
    },
  };
}
