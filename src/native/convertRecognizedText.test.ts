import { convertRecognizedText } from './convertRecognizedText';

const TILTED_CORNERS = [
  { x: 12, y: 0 },
  { x: 172, y: 120 },
  { x: 160, y: 136 },
  { x: 0, y: 16 },
];

it.each([
  ['its left edge', TILTED_CORNERS, 20],
  ['its frame when it has no corners', undefined, 136],
])(
  'measures a line by %s',
  (_description, lineCornerPoints, expectedHeightPx) => {
    const line = {
      lineText: 'Amara',
      lineFrame: { height: 136 },
      lineCornerPoints,
    };

    expect(convertRecognizedText({ blocks: [{ lines: [line] }] })).toEqual([
      { text: 'Amara', heightPx: expectedHeightPx },
    ]);
  },
);
