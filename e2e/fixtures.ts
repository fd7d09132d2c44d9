import { test as baseTest, expect } from '@playwright/test';
import { preview as startPreviewServer } from 'vite';
import {
  allowPreviewReturnUrl,
  buildApiProxy,
} from '../dev/backend/previewAccess.ts';
import { seedTerritory } from '../dev/crm/seedTerritory.ts';
import { startTestBackend } from '../dev/testing/startTestBackend.ts';
import { PreviewPage } from './PreviewPage.ts';

export { expect };

/** A Thursday morning. The clocks of the app, the server and the fake CRMs start here. */
const START_TIME = '2027-01-14T11:00:00-08:00';

/** Each test has its own server, database, fake CRMs and freshly installed app. */
export const test = baseTest.extend({
  async backend({}, provide) {
    const backend = await startTestBackend({
      initialState: { clockOffsetMs: Date.parse(START_TIME) - Date.now() },
    });
    for (const crm of Object.values(backend.crms)) {
      seedTerritory(crm, backend.getNow());
    }
    await provide(backend);
    await backend.close();
  },

  async preview({ backend, page }, provide) {
    const server = await startPreviewServer({
      configFile: 'dev/preview/vite.config.ts',
      logLevel: 'silent',
      preview: { host: '127.0.0.1', port: 0, proxy: buildApiProxy(backend) },
    });
    const [previewUrl] = server.resolvedUrls.local;
    allowPreviewReturnUrl(backend, previewUrl);

    const errorMessages = [];
    page.on('pageerror', error => errorMessages.push(error.message));
    page.on('console', message => {
      // Chromium itself logs every response with an error status.
      if (
        message.type() === 'error' &&
        !message.text().startsWith('Failed to load resource')
      ) {
        errorMessages.push(message.text());
      }
    });
    await page.goto(previewUrl);

    await provide(new PreviewPage(page, backend));

    await server.close();
    expect(errorMessages).toEqual([]);
  },
});
