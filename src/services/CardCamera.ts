import type { Ref } from 'react';

export interface CardCameraHandle {
  /** Returns the path of a temporary JPEG file. */
  capturePhoto(): Promise<string>;
}

/** A preview of the back camera that fills its parent. It needs the camera permission. */
export interface CardCameraProps {
  ref: Ref<CardCameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  onReady: (capabilities: { hasTorch: boolean }) => void;
  onError: (error: Error) => void;
}
