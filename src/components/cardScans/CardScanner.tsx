import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDependencies } from '../../hooks/useDependencies';
import { useDeviceComponents } from '../../hooks/useDeviceComponents';
import { useFeedback, type ConfirmationRequest } from '../../hooks/useFeedback';
import type { CardCameraHandle } from '../../services/CardCamera';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { discardCardScan } from '../../usecases/cardScans/deleteCardImages';
import { scanCard } from '../../usecases/cardScans/scanCard';
import { CameraControls } from './CameraControls';
import { EdgeGuide } from './EdgeGuide';

const MANUAL_ENTRY_REQUEST: ConfirmationRequest = {
  icon: 'scan-outline',
  title: 'Couldn’t read this card',
  message:
    'Hold the phone steady, fill the corners and avoid glare. Or keep the photo and type the details.',
  confirmLabel: 'Type details',
  cancelLabel: 'Retake',
};

export function CardScanner({
  onCameraError,
}: {
  onCameraError: (error: Error) => void;
}): ReactNode {
  const styles = useStyles();
  const dependencies = useDependencies();
  const navigation = useAppNavigation();
  const { askConfirmation } = useFeedback();
  const { CardCamera } = useDeviceComponents();
  const cameraRef = useRef<CardCameraHandle>(null);
  const [capabilities, setCapabilities] = useState<{ hasTorch: boolean }>();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isFocused = useIsFocused();
  const { lifecycle } = dependencies;
  const [lifecycleState, setLifecycleState] = useState(lifecycle.getState());
  useEffect(() => lifecycle.subscribe(setLifecycleState), [lifecycle]);

  const capture = useAction(async () => {
    if (!cameraRef.current) {
      return;
    }
    const { cardScanId, isReadable } = await scanCard(
      dependencies,
      await cameraRef.current.capturePhoto(),
    );
    // The user can close the screen while the card is being read.
    if (
      navigation.isFocused() &&
      (isReadable || (await askConfirmation(MANUAL_ENTRY_REQUEST)))
    ) {
      navigation.replace('NewLead', { cardScanId });
    } else {
      await discardCardScan(dependencies, cardScanId);
    }
  });

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <CardCamera
        ref={cameraRef}
        isActive={isFocused && lifecycleState === 'active'}
        isTorchOn={isTorchOn}
        onReady={setCapabilities}
        onError={onCameraError}
      />
      <EdgeGuide
        hint={
          capture.isRunning
            ? 'Reading the card…'
            : 'Fit the card inside the corners'
        }
      />
      <CameraControls
        isReady={capabilities !== undefined}
        isCapturing={capture.isRunning}
        hasTorch={capabilities?.hasTorch ?? false}
        isTorchOn={isTorchOn}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
        onCapture={capture.run}
        onClose={() => navigation.goBack()}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.cameraBackground },
}));
