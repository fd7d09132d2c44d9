import { omit } from 'es-toolkit';
import { v4 as uuidv4 } from 'uuid';
import { findCardPhones } from '../../domain/businessCard/findCardPhones';
import { parseBusinessCard } from '../../domain/businessCard/parseBusinessCard';
import {
  insertCardScan,
  setCardScanText,
} from '../../repositories/cardScanRepository';
import type { AppDependencies } from '../AppDependencies';

interface ScanResult {
  cardScanId: string;
  isReadable: boolean;
}

/** Stores and reads the photo of a card. The caller passes the scan to `createLead` or `discardCardScan`. */
export async function scanCard(
  {
    cardImages,
    clock,
    database,
    locale,
    textRecognizer,
    reportError,
  }: AppDependencies,
  photoPath: string,
): Promise<ScanResult> {
  const id = uuidv4();
  const imagePath = `${id}.jpg`;
  // The row comes first, because an image without one is deleted.
  await insertCardScan(database, {
    id,
    imagePath,
    createdAt: clock.getNow().toISOString(),
  });
  await cardImages.storePhoto(photoPath, imagePath);

  const ocrLines = await textRecognizer
    .recognizeLines(cardImages.getImageUri(imagePath))
    .catch(error => {
      reportError(error);
      return [];
    });
  const lines = ocrLines.map(line => line.text);
  const card = parseBusinessCard(ocrLines, locale.getRegionCode());
  await setCardScanText(database, {
    id,
    rawText: lines.join('\n'),
    formValues: {
      ...omit(card, ['phone']),
      ...findCardPhones(lines, locale.getRegionCode()),
    },
  });
  return {
    cardScanId: id,
    isReadable: Boolean(card.lastName || card.phone || card.email),
  };
}
