import { escape } from 'es-toolkit';
import type { OcrLine } from '../../src/types/OcrLine';

/** Each card's lines as the recognizer returns them, with its stray spaces. */
export const SAMPLE_CARDS = {
  'Amara Lindqvist': [
    'Verran Cold Chain',
    'Amara Lindqvist',
    'Head of Operations',
    'M (510) 555-0171',
    'amara.l@verran.example',
  ],
  'German, with a fax': [
    'Kaltwerk Logistik GmbH',
    'DR. JÜRGEN VON ARNSTEDT',
    'Vertriebsleiter',
    'Fax +49 30 23125042',
    'Mobil +49 171 3920042',
    'j. arnstedt@kaltwerk.example',
  ],
  'Known number': [
    'Halden Medical Supply',
    'Rosa Wexford',
    'Purchasing Manager',
    'Tel 510.555.0164',
    'rosa@halden.example',
  ],
  Unreadable: [],
} satisfies Record<string, string[]>;
export type SampleCardName = keyof typeof SAMPLE_CARDS;

const LINE_LAYOUTS = [
  { x: 44, y: 34, heightPx: 13, weight: 700, color: '#1F5F55' },
  { x: 22, y: 82, heightPx: 19, weight: 700, color: '#22262E' },
  { x: 22, y: 101, heightPx: 12, weight: 400, color: '#596070' },
  { x: 22, y: 134, heightPx: 11, weight: 400, color: '#22262E' },
  { x: 22, y: 150, heightPx: 11, weight: 400, color: '#22262E' },
  { x: 22, y: 166, heightPx: 11, weight: 400, color: '#22262E' },
];

export function listSampleLines(cardName: SampleCardName): OcrLine[] {
  return SAMPLE_CARDS[cardName].map((text, index) => ({
    text,
    heightPx: LINE_LAYOUTS[index]?.heightPx,
  }));
}

/** Draws a card on a desk, in the proportions of a portrait photo. The unreadable one is out of focus. */
export function buildSamplePhotoUri(cardName: SampleCardName): string {
  const isBlurred = cardName === 'Unreadable';
  const lines = SAMPLE_CARDS[isBlurred ? 'Amara Lindqvist' : cardName];
  const textElements = LINE_LAYOUTS.map(
    ({ x, y, heightPx, weight, color }, index) =>
      `<text x="${x}" y="${y}" font-size="${heightPx}" font-weight="${weight}" fill="${color}">${escape(lines[index] ?? '')}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="780" height="1688" viewBox="0 0 390 844" font-family="Arial, sans-serif">
    <filter id="focus"><feGaussianBlur stdDeviation="${isBlurred ? 6 : 0}"/></filter>
    <rect width="390" height="844" fill="#6B635B"/>
    <rect x="230" y="-60" width="260" height="250" rx="14" fill="#2B3440" transform="rotate(14 230 0)"/>
    <rect x="-30" y="650" width="190" height="12" rx="6" fill="#1B1D22" transform="rotate(-24 0 650)"/>
    <g transform="translate(35 333) rotate(-1.5)" filter="url(#focus)">
      <rect width="320" height="186" rx="3" fill="#F7F4EB"/>
      <path d="M320 76V186H210Z M22 35l8-14 8 14Z" fill="#1F5F55"/>
      <path d="M320 54V66L200 186H188Z" fill="#D6A548"/>
      ${textElements.join('')}
    </g>
  </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
