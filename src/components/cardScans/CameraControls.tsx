import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

const SHUTTER_SIZE = 62;

interface CameraControlsProps {
  isReady: boolean;
  isCapturing: boolean;
  hasTorch: boolean;
  isTorchOn: boolean;
  onToggleTorch: () => void;
  onCapture: () => void;
  onClose: () => void;
}

export function CameraControls({
  isReady,
  isCapturing,
  hasTorch,
  isTorchOn,
  onToggleTorch,
  onCapture,
  onClose,
}: CameraControlsProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.controls,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <Row style={styles.titleBar}>
        <View style={styles.roundButton}>
          <IconButton
            icon="close"
            color="onCamera"
            accessibilityLabel="Close"
            onPress={onClose}
          />
        </View>
        <AppText
          role="heading"
          variant="header"
          color="onCamera"
          textAlign="center"
          style={styles.title}
        >
          Scan card
        </AppText>
      </Row>
      <Row style={styles.shutterBar}>
        <View style={styles.shutterSide} />
        <Touchable
          aria-label="Take photo"
          disabled={!isReady || isCapturing}
          onPress={onCapture}
          style={styles.shutterRing}
        >
          <View style={styles.shutter}>
            {isCapturing && <ActivityIndicator />}
          </View>
        </Touchable>
        <View style={styles.shutterSide}>
          {hasTorch && (
            <View
              style={[styles.roundButton, isTorchOn && styles.activeButton]}
            >
              <IconButton
                icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
                color="onCamera"
                accessibilityLabel={
                  isTorchOn ? 'Turn light off' : 'Turn light on'
                }
                onPress={onToggleTorch}
              />
            </View>
          )}
        </View>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  controls: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  titleBar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  title: { flex: 1, marginRight: SIZE.touchTarget },
  roundButton: {
    borderRadius: RADIUS.full,
    backgroundColor: colors.cameraControl,
  },
  activeButton: { backgroundColor: tones.primary.accent },
  shutterBar: { paddingBottom: SPACING.xl },
  shutterSide: { flex: 1, alignItems: 'center' },
  shutterRing: {
    padding: SPACING.xs,
    borderWidth: SPACING.xs,
    borderColor: colors.onCamera,
    borderRadius: RADIUS.full,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.onCamera,
  },
}));
