import { useEffect, useState } from 'react';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

type Size = 'bar' | 'third' | 'full';

const NEXT: Record<Size, Size> = { bar: 'third', third: 'full', full: 'bar' };
const GLIDE = { duration: 180 };
/** A flick counts for the distance that it would cover in this time. */
const FLICK_SEC = 0.15;

interface PanelHeight {
  size: Size;
  height: SharedValue<number>;
  drag: PanGesture;
  cycle: () => void;
}

/** A height that drags or taps between three sizes. A new run reopens a bar. */
export function usePanelHeight(
  heights: Record<Size, number>,
  runId: string,
): PanelHeight {
  const [chosen, setChosen] = useState<{ size: Size; runId: string }>({
    size: 'third',
    runId,
  });
  const size =
    chosen.size === 'bar' && chosen.runId !== runId ? 'third' : chosen.size;
  const target = heights[size];
  const height = useSharedValue(target);
  const choose = (next: Size): void => setChosen({ size: next, runId });

  useEffect(() => height.set(withTiming(target, GLIDE)), [height, target]);

  const drag = usePanGesture({
    activeOffsetY: [-6, 6],
    onUpdate: event => {
      'worklet';
      height.set(clamp(target - event.translationY, heights.bar, heights.full));
    },
    onDeactivate: event => {
      'worklet';
      const aim = height.get() - event.velocityY * FLICK_SEC;
      let nearest: Size = 'third';
      if (aim < (heights.bar + heights.third) / 2) nearest = 'bar';
      if (aim > (heights.third + heights.full) / 2) nearest = 'full';
      height.set(withTiming(heights[nearest], GLIDE));
      scheduleOnRN(choose, nearest);
    },
  });

  return { size, height, drag, cycle: () => choose(NEXT[size]) };
}
