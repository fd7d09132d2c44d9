import { useImperativeHandle, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { CardCameraProps } from '../services/CardCamera';

export function NativeCardCamera({
  ref,
  isActive,
  isTorchOn,
  onReady,
  onError,
}: CardCameraProps): ReactNode {
  const device = useCameraDevice('back');
  // Setting the torch of a camera that is not running fails.
  const [isStarted, setIsStarted] = useState(false);
  // 3.7 megapixels resolve a card's small print and stay far below the upload limit.
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_16_9,
    quality: 0.8,
  });
  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      return filePath;
    },
  }));
  if (!device) {
    return null;
  }

  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      torchMode={device.hasTorch && isStarted ? torchMode : undefined}
      // A phone that is held flat over a card has no reliable physical orientation.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      onStarted={() => {
        setIsStarted(true);
        onReady({ hasTorch: device.hasTorch });
      }}
      onStopped={() => setIsStarted(false)}
      onError={onError}
    />
  );
}
