import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { COMPACT_FONT_SCALE, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { CARD_ASPECT_RATIO } from './CardImage';

const CORNER_SIZE = 40;
const CORNER_WIDTH = 4;
const CORNER_OFFSET = -CORNER_WIDTH;
const CORNER_POSITIONS = [
  { top: CORNER_OFFSET, left: CORNER_OFFSET },
  { top: CORNER_OFFSET, right: CORNER_OFFSET },
  { bottom: CORNER_OFFSET, right: CORNER_OFFSET },
  { bottom: CORNER_OFFSET, left: CORNER_OFFSET },
];

/** Dims the camera preview around a card-shaped window in its center. */
export function EdgeGuide({ hint }: { hint: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.guide]}>
      <View style={styles.scrim} />
      <View style={styles.windowRow}>
        <View style={styles.sideScrim} />
        <View style={styles.window}>
          {CORNER_POSITIONS.map((position, index) => (
            <View
              key={index}
              style={[
                styles.corner,
                position,
                { transform: [{ rotate: `${index * 90}deg` }] },
              ]}
            />
          ))}
        </View>
        <View style={styles.sideScrim} />
      </View>
      <View style={styles.scrim}>
        <View style={styles.hint}>
          <AppText
            aria-live="polite"
            variant="labelMedium"
            color="onCamera"
            textAlign="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {hint}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  guide: { pointerEvents: 'none' },
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
  sideScrim: { width: SPACING.lg, backgroundColor: colors.scrim },
  windowRow: { zIndex: 1, flexDirection: 'row' },
  window: { zIndex: 1, flex: 1, aspectRatio: CARD_ASPECT_RATIO },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: RADIUS.md,
    borderColor: colors.onCamera,
  },
  hint: {
    margin: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.cameraControl,
  },
}));
