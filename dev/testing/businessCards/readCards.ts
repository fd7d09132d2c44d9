import { readFileSync } from 'node:fs';
import { regionCodeSchema, type CountryCode } from '@afterdial/contracts';
import { zipObject } from 'es-toolkit';
import type { OcrLine } from '../../../src/types/OcrLine';

const FIELD_NAMES = [
  'firstName',
  'lastName',
  'company',
  'title',
  'phone',
  'email',
] as const;

interface LabeledCard {
  description: string;
  regionCode: CountryCode;
  expected: Record<(typeof FIELD_NAMES)[number], string>;
  ocrLines: OcrLine[];
}

function parseOcrLine(line: string): OcrLine {
  const [, heightText, text = ''] = /^(?:\[(\d+)\] )?(.*)$/.exec(line) ?? [];
  return heightText ? { text, heightPx: Number(heightText) } : { text };
}

/**
 * Reads invented, model-labelled cards. Each paragraph has a description, then the device's region and
 * the expected fields separated by ";", then the recognized lines, each with an optional [heightPx].
 */
export function readCards(setName: 'development' | 'heldOut'): LabeledCard[] {
  return readFileSync(`dev/testing/businessCards/${setName}.txt`, 'utf8')
    .trim()
    .split(/\r?\n\r?\n/)
    .map(paragraph => {
      const [description = '', labels = '', ...lines] =
        paragraph.split(/\r?\n/);
      const [regionCode, ...values] = labels
        .split(';')
        .map(value => value.trim());
      return {
        description,
        regionCode: regionCodeSchema.parse(regionCode),
        expected: zipObject([...FIELD_NAMES], values),
        ocrLines: lines.map(parseOcrLine),
      };
    });
}
