import type { Browser } from '../../src/services/Browser';

const CLOSE_CHECK_INTERVAL_MS = 300;

export function createPopupBrowser(): Browser {
  return {
    authReturnUrl: `${location.origin}/oauth-return.html`,
    openAuthSession: url =>
      new Promise(resolve => {
        const popup = window.open(url, 'oauth', 'width=420,height=560');
        const channel = new BroadcastChannel('oauth-return');
        const closeCheckTimer = setInterval(
          () => (popup?.closed ?? true) && finishSession(null),
          CLOSE_CHECK_INTERVAL_MS,
        );
        channel.onmessage = ({ data }: MessageEvent<string>) =>
          finishSession(new URLSearchParams(data));

        function finishSession(parameters: URLSearchParams | null): void {
          clearInterval(closeCheckTimer);
          channel.close();
          popup?.close();
          resolve(parameters);
        }
      }),
    // The fake organizations have no web pages.
    async openUrl(url) {
      window
        .open('', 'link', 'width=480,height=160')
        ?.document.body.replaceChildren(`A phone would open ${url}`);
    },
  };
}
