import type { ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { LIGHT_THEME } from '../../theme/tokens';

// The mark has the same colors in both themes.
const { colors, tones } = LIGHT_THEME;

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={22} fill={tones.primary.accent} />
      <G transform="translate(2.4 1) scale(.95)">
        <Path
          fill={colors.onPrimary}
          d="M24 21h7q4 0 5.3 3.8l3.6 10.7q1.1 3.4-1.6 5.7L34 44.8Q39.5 56.5 51.2 62l3.6-4.3q2.3-2.7 5.7-1.6l10.7 3.6Q75 61 75 65v7q0 6.3-6.5 6C41 76.5 19.5 55 18 27.5Q17.7 21 24 21Z"
        />
        <Path
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={8.5}
          strokeLinecap="round"
          strokeLinejoin="round"
          d="m52.5 33.5 7.5 7.5L75 25.5"
        />
      </G>
    </Svg>
  );
}
