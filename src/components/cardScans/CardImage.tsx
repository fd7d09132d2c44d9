import type { ReactNode } from 'react';
import { Image, type DimensionValue } from 'react-native';
import { useDependencies } from '../../hooks/useDependencies';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS } from '../../theme/tokens';

/** Between the European and the American card format. */
export const CARD_ASPECT_RATIO = 1.65;

/** The middle of a scan's photo, where the edge guide was. */
export function CardImage({
  imagePath,
  width,
}: {
  imagePath: string;
  width: DimensionValue;
}): ReactNode {
  const styles = useStyles();
  const { cardImages } = useDependencies();
  return (
    <Image
      accessible
      aria-label="Photo of the business card"
      source={{ uri: cardImages.getImageUri(imagePath) }}
      resizeMode="cover"
      style={[styles.image, { width }]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  image: {
    aspectRatio: CARD_ASPECT_RATIO,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceVariant,
  },
}));
