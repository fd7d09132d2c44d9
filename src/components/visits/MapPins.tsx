import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SHADOW, SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { getInitials } from '../ui/Avatar';
import { Icon } from '../ui/Icon';

const CAPTION_HEIGHT = 24;

/** The padding below equals the caption's height, so the pin stays at the center of its marker. */
function CaptionedPin({
  caption,
  children,
}: {
  caption: string;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View collapsable={false} style={styles.captionedPin}>
      <View style={styles.caption}>
        <AppText variant="tab" numberOfLines={1} allowFontScaling={false}>
          {caption}
        </AppText>
      </View>
      <View style={styles.target}>{children}</View>
    </View>
  );
}

export function ContactPin({ name }: { name: string }): ReactNode {
  const styles = useStyles();
  return (
    <View collapsable={false} style={styles.target}>
      <View style={styles.pin}>
        <AppText variant="tab" color="onPrimary" allowFontScaling={false}>
          {getInitials(name)}
        </AppText>
      </View>
    </View>
  );
}

export function SelectedPin({
  name,
  caption,
  isVisited,
}: {
  name: string;
  caption: string;
  isVisited: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <CaptionedPin caption={caption}>
      <View
        style={[
          styles.pin,
          styles.selectedPin,
          isVisited && styles.visitedSelectedPin,
        ]}
      >
        <AppText
          variant="labelStrong"
          color="onPrimary"
          allowFontScaling={false}
        >
          {getInitials(name)}
        </AppText>
      </View>
    </CaptionedPin>
  );
}

export function VisitPin({ caption }: { caption: string }): ReactNode {
  const styles = useStyles();
  return (
    <CaptionedPin caption={caption}>
      <View style={[styles.pin, styles.visitPin]}>
        <Icon name="checkmark" size={20} color="onPrimary" />
      </View>
    </CaptionedPin>
  );
}

export function UserPin(): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.target, styles.userHalo]}>
      <View style={[styles.pin, styles.userPin]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  captionedPin: { alignItems: 'center', paddingBottom: CAPTION_HEIGHT },
  caption: {
    height: CAPTION_HEIGHT,
    maxWidth: 200,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceRaised,
  },
  target: {
    width: SIZE.input,
    height: SIZE.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: {
    width: SIZE.chip,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: RADIUS.full,
    backgroundColor: colors.textSecondary,
    boxShadow: SHADOW.card,
  },
  selectedPin: {
    width: SIZE.touchTarget,
    backgroundColor: tones.primary.accent,
  },
  visitPin: { backgroundColor: tones.success.accent },
  visitedSelectedPin: { backgroundColor: tones.success.text },
  userHalo: {
    borderRadius: RADIUS.full,
    backgroundColor: tones.primary.border,
  },
  userPin: { width: 18, backgroundColor: tones.primary.accent },
}));
