import type { ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { brand } from '../../theme/colors';

export function AppIcon({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={23} fill={brand.blue} />
      <G fill="none" strokeWidth={7}>
        <Path d="M17.5 82V50a32.5 32.5 0 0 1 65 0v18" stroke={brand.paper} />
        <Path d="M29.5 66V50a20.5 20.5 0 0 1 41 0v32" stroke={brand.yellow} />
        <Path d="M29.5 72v10M82.5 74v8" stroke={brand.coral} />
        <Path
          d="M40 50l9 8-9 8M51 73h11"
          stroke={brand.paper}
          strokeWidth={5.5}
        />
      </G>
    </Svg>
  );
}
