import { PhotoRecognizer } from 'react-native-vision-camera-ocr-plus';
import type { TextRecognizer } from '../services/TextRecognizer';
import { convertRecognizedText } from './convertRecognizedText';

export function createNativeTextRecognizer(): TextRecognizer {
  return {
    recognizeLines: async uri =>
      convertRecognizedText(await PhotoRecognizer({ uri })),
  };
}
