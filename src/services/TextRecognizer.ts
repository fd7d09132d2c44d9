import type { OcrLine } from '../types/OcrLine';

export interface TextRecognizer {
  /** Runs on the device, needs no network, and reads Latin script only. */
  recognizeLines(imageUri: string): Promise<OcrLine[]>;
}
