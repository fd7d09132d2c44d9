import type { ProxyOptions } from 'vite';
import type { DevBackend } from './DevBackend.ts';

/** The preview reaches the API under its own origin, so the server needs no CORS support. */
export function buildApiProxy(
  backend: DevBackend,
): Record<string, ProxyOptions> {
  return {
    '/backend/': {
      target: backend.apiUrl,
      rewrite: path => path.replace('/backend', ''),
    },
  };
}

export function allowPreviewReturnUrl(
  backend: DevBackend,
  previewUrl: string,
): void {
  backend.server.context.appReturnUrls.push(
    new URL('/oauth-return.html', previewUrl).href,
  );
}
