import { UserError } from '../../src/domain/UserError';
import type { Browser } from '../../src/services/Browser';

const CLOSE_CHECK_INTERVAL_MS = 300;

function openPopup(url: string, name: string, features: string): Window {
  const popup = window.open(url, name, features);
  if (!popup) {
    throw new UserError(
      `Your browser blocked a pop-up. Allow pop-ups for ${location.host} and try again.`,
    );
  }
  return popup;
}

export function createPopupBrowser(): Browser {
  return {
    authReturnUrl: `${location.origin}/oauth-return.html`,
    openAuthSession: url =>
      new Promise(resolve => {
        const popup = openPopup(url, 'oauth', 'width=420,height=560');
        const channel = new BroadcastChannel('oauth-return');
        const closeCheckTimer = setInterval(
          () => popup.closed && finishSession(null),
          CLOSE_CHECK_INTERVAL_MS,
        );
        channel.onmessage = ({ data }: MessageEvent<string>) =>
          finishSession(new URLSearchParams(data));

        function finishSession(parameters: URLSearchParams | null): void {
          clearInterval(closeCheckTimer);
          channel.close();
          popup.close();
          resolve(parameters);
        }
      }),
    // The fake organizations have no web pages.
    async openUrl(url) {
      openPopup(
        '',
        'link',
        'width=480,height=160',
      ).document.body.replaceChildren(`A phone would open ${url}`);
    },
  };
}
