import { useWindowDimensions } from 'react-native';

interface WindowLayout {
  tabs: 'bar' | 'narrowRail' | 'rail';
  /** Output sits beside the grid, and a log entry beside the list. */
  isSplit: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  if (width >= 960) return { tabs: 'rail', isSplit: true };
  // A phone on its side has no height to spare for a bar or a docked panel.
  const isSideways = width >= 640 && height < 500;
  return {
    tabs: width >= 700 || isSideways ? 'narrowRail' : 'bar',
    isSplit: isSideways,
  };
}
