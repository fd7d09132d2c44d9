import { closeBrowser, openBrowser } from '@swan-io/react-native-browser';
import { Linking } from 'react-native';
import type { Browser } from '../services/Browser';

const AUTH_RETURN_URL = 'afterdial://crm-callback';

// Android reports that the browser closed shortly before it delivers the redirect.
const REDIRECT_GRACE_PERIOD_MS = 1000;

function openAuthSession(url: string): Promise<URLSearchParams | null> {
  return new Promise((resolve, reject) => {
    const subscription = Linking.addEventListener('url', event => {
      if (event.url.startsWith(AUTH_RETURN_URL)) {
        closeBrowser();
        finishSession(new URL(event.url).searchParams);
      }
    });

    function finishSession(parameters: URLSearchParams | null): void {
      subscription.remove();
      resolve(parameters);
    }

    openBrowser(url, {
      onClose: () =>
        setTimeout(() => finishSession(null), REDIRECT_GRACE_PERIOD_MS),
    }).catch((error: Error) => {
      subscription.remove();
      reject(error);
    });
  });
}

export function createNativeBrowser(): Browser {
  return {
    authReturnUrl: AUTH_RETURN_URL,
    openAuthSession,
    async openUrl(url) {
      // The system opens the CRM's own app where it is installed.
      await Linking.openURL(url);
    },
  };
}
