import { build } from 'vite';

export default async function buildPreview() {
  await build({ configFile: 'dev/preview/vite.config.ts', logLevel: 'error' });
}
