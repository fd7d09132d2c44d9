import { v4 as uuidv4 } from 'uuid';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { findCardScan } from '../../repositories/cardScanRepository';
import { createLead } from '../contacts/createLead';
import { syncWithServer } from '../sync/runSyncCycle';
import { discardCardScan } from './deleteCardImages';
import { scanCard } from './scanCard';
import { uploadCardImages } from './uploadCardImages';

let testApp;

beforeEach(async () => {
  testApp = await createTestApp();
});

async function scanSampleCard(cardName = 'Amara Lindqvist') {
  testApp.camera.store.setState({ cardName });
  return scanCard(testApp.dependencies, await testApp.camera.capturePhoto());
}

async function saveScannedLead() {
  const { cardScanId } = await scanSampleCard();
  await createLead(
    testApp.dependencies,
    { lastName: 'Lindqvist' },
    { cardScanId },
  );
  await testApp.waitUntilSynced();
  return cardScanId;
}

async function runSyncAfter(durationMs) {
  await uploadCardImages(testApp.dependencies);
  testApp.clock.advance(durationMs);
  await syncWithServer(testApp.dependencies);
  await uploadCardImages(testApp.dependencies);
}

describe('recognition', () => {
  it("stores the card's details as form values", async () => {
    const { cardScanId } = await scanSampleCard('German, with a fax');

    expect(
      (await findCardScan(testApp.database, cardScanId)).formValues,
    ).toEqual({
      firstName: 'Jürgen',
      lastName: 'von Arnstedt',
      company: 'Kaltwerk Logistik GmbH',
      title: 'Vertriebsleiter',
      mobile: '+491713920042',
      work: '',
      email: 'j.arnstedt@kaltwerk.example',
    });
  });

  it('reports a photo without text as unreadable', async () => {
    expect((await scanSampleCard('Unreadable')).isReadable).toBe(false);
  });
});

describe('upload', () => {
  it('sends nothing for a scan that has not become a lead', async () => {
    await scanSampleCard();

    await runSyncAfter(MINUTE_MS);

    expect(testApp.listRequests('POST /media')).toHaveLength(0);
  });

  it('sends the image of a saved lead once', async () => {
    await saveScannedLead();

    await runSyncAfter(DAY_MS);

    expect(testApp.listRequests('POST /media')).toHaveLength(1);
  });

  it('repeats a failed upload after one minute', async () => {
    testApp.backend.failNext(500, /media/);
    const cardScanId = await saveScannedLead();

    await runSyncAfter(MINUTE_MS);

    expect(await findCardScan(testApp.database, cardScanId)).toMatchObject({
      attempts: 2,
      mediaPath: `/media/${cardScanId}`,
    });
  });

  it('does not repeat a refused upload', async () => {
    testApp.backend.failNext(413, /media/);
    await saveScannedLead();

    await runSyncAfter(DAY_MS);

    expect(testApp.listRequests('POST /media')).toHaveLength(1);
  });

  it('uses no attempt while offline', async () => {
    testApp.network.setOnline(false);
    const cardScanId = await saveScannedLead();

    await runSyncAfter(HOUR_MS);

    expect((await findCardScan(testApp.database, cardScanId)).attempts).toBe(0);
  });

  it('does not hold up later leads while it has no response', async () => {
    testApp.backend.selectFault = request =>
      request.line === 'POST /media' ? new Promise(() => {}) : undefined;

    await saveScannedLead();
    await saveScannedLead();

    expect(testApp.account.listRecords('contact')).toHaveLength(2);
  });
});

describe('image file', () => {
  it('is deleted when its scan is discarded', async () => {
    const { cardScanId } = await scanSampleCard();

    await discardCardScan(testApp.dependencies, cardScanId);

    expect(await testApp.cardImages.listImagePaths()).toEqual([]);
  });

  it('is kept when the form of a saved lead closes', async () => {
    const cardScanId = await saveScannedLead();

    await discardCardScan(testApp.dependencies, cardScanId);

    expect(await testApp.cardImages.listImagePaths()).toHaveLength(1);
  });

  it.each([
    [11, 1],
    [13, 0],
  ])(
    'of a scan left unsaved for %i hours exists %i times',
    async (hourCount, expectedCount) => {
      await scanSampleCard();

      await runSyncAfter(hourCount * HOUR_MS);

      expect(await testApp.cardImages.listImagePaths()).toHaveLength(
        expectedCount,
      );
    },
  );

  it('is deleted when the organization changes', async () => {
    await saveScannedLead();
    testApp.account.connection = {
      ...testApp.account.connection,
      id: uuidv4(),
    };

    await runSyncAfter(0);

    expect(await testApp.cardImages.listImagePaths()).toEqual([]);
  });

  it('is kept when the session expires', async () => {
    testApp.backend.selectFault = () => 401;

    await saveScannedLead();

    expect(await testApp.cardImages.listImagePaths()).toHaveLength(1);
  });
});
