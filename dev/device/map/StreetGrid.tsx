import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { G, Rect } from 'react-native-svg';
import { convertToRadians } from '../../../src/domain/visits/geography';
import { useAppTheme } from '../../../src/theme/useAppTheme';
import type { Point } from './mercator';

const BLOCK_WIDTH = 76;
const BLOCK_HEIGHT = 58;
const ROTATION_DEGREES = -12;
const COLUMN_OFFSETS = range(-5, 6);
const ROW_OFFSETS = range(-9, 12);

/** Every fourth street is an avenue. */
function getStreetWidth(index: number): number {
  return index % 4 === 0 ? 14 : 6;
}

/** Draws invented city blocks around the origin. `offset` is the origin's position in the world, in points. */
export function StreetGrid({ offset }: { offset: Point }): ReactNode {
  const { colors, tones } = useAppTheme();
  const angle = convertToRadians(-ROTATION_DEGREES);
  const gridX = offset.x * Math.cos(angle) - offset.y * Math.sin(angle);
  const gridY = offset.x * Math.sin(angle) + offset.y * Math.cos(angle);

  function renderBlock(column: number, row: number): ReactNode {
    const variant = Math.abs(column * 7 + row * row * 3) % 29;
    return (
      <Rect
        key={`${column}:${row}`}
        x={column * BLOCK_WIDTH - gridX}
        y={row * BLOCK_HEIGHT - gridY}
        width={BLOCK_WIDTH - getStreetWidth(column)}
        height={BLOCK_HEIGHT - getStreetWidth(row)}
        rx={3}
        fill={variant === 0 ? tones.success.border : colors.border}
        opacity={variant % 3 === 0 ? 0.9 : 0.6}
      />
    );
  }

  return (
    <G transform={`rotate(${ROTATION_DEGREES})`}>
      {ROW_OFFSETS.flatMap(rowOffset =>
        COLUMN_OFFSETS.map(columnOffset =>
          renderBlock(
            Math.floor(gridX / BLOCK_WIDTH) + columnOffset,
            Math.floor(gridY / BLOCK_HEIGHT) + rowOffset,
          ),
        ),
      )}
    </G>
  );
}
