import { delay } from 'es-toolkit';
import { ActionSheetIOS } from 'react-native';
import * as emailLink from 'react-native-email-link';
import type { MailComposer } from '../services/MailComposer';
import {
  APP_CHOICE_TITLE,
  createAndroidMailComposer,
  createIosMailComposer,
} from './mailComposers';
import NativeMailComposer from './specs/NativeMailComposer';

const APP_SWITCH_DURATION_MS = 1000;

function askAppChoice(titles: string[]): Promise<number> {
  return new Promise(resolve =>
    ActionSheetIOS.showActionSheetWithOptions(
      {
        title: APP_CHOICE_TITLE,
        options: [...titles, 'Cancel'],
        cancelButtonIndex: titles.length,
      },
      resolve,
    ),
  );
}

export function createNativeMailComposer(): MailComposer {
  const composer = NativeMailComposer
    ? createIosMailComposer({
        emailLink,
        appleMail: NativeMailComposer,
        askAppChoice,
      })
    : createAndroidMailComposer(emailLink);
  return {
    async composeEmail(message) {
      const result = await composer.composeEmail(message);
      if (result === 'unknown') {
        // Lets the mail app cover the screen before "Did you send this email?" appears on it.
        await delay(APP_SWITCH_DURATION_MS);
      }
      return result;
    },
  };
}
