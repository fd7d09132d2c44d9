import type { LineData, Text } from 'react-native-vision-camera-ocr-plus';
import type { OcrLine } from '../types/OcrLine';

/** The frame of a tilted line is higher than its letters, so its left edge is measured instead. */
function measureHeightPx({
  lineCornerPoints = [],
  lineFrame,
}: LineData): number {
  const [topLeft, , , bottomLeft] = lineCornerPoints;
  return topLeft && bottomLeft
    ? Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y)
    : lineFrame.height;
}

export function convertRecognizedText({ blocks }: Text): OcrLine[] {
  return blocks
    .flatMap(block => block.lines)
    .map(line => ({ text: line.lineText, heightPx: measureHeightPx(line) }));
}
