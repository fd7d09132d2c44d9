import { useEffect, useImperativeHandle, type ComponentType } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { CardCameraProps } from '../../src/services/CardCamera';
import type { FakeCamera } from './createFakeCamera';
import { buildSamplePhotoUri } from './sampleCards';

/** Returns a camera preview that shows the card chosen in the control panel. */
export function createFakeCardCamera({
  store,
  capturePhoto,
}: FakeCamera): ComponentType<CardCameraProps> {
  return function FakeCardCamera({ ref, isActive, isTorchOn, onReady }) {
    const { cardName } = useStore(store);
    useImperativeHandle(ref, () => ({ capturePhoto }));
    useEffect(() => onReady({ hasTorch: true }), [onReady]);
    return (
      isActive && (
        <Image
          source={{ uri: buildSamplePhotoUri(cardName) }}
          resizeMode="cover"
          style={[StyleSheet.absoluteFill, !isTorchOn && styles.torchOff]}
        />
      )
    );
  };
}

const styles = StyleSheet.create({
  torchOff: { opacity: 0.92 },
});
