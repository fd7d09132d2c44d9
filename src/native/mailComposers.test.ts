import { Linking, NativeModules } from 'react-native';
import * as androidEmailLink from 'react-native-email-link/index.android';
import * as iosEmailLink from 'react-native-email-link/index.ios';
import {
  createAndroidMailComposer,
  createIosMailComposer,
} from './mailComposers';

const message = {
  recipients: ['a+b@example.com', 'c@example.com'],
  subject: 'R&D quote #2',
  body: 'Is 5% OK?\nGrüße',
};
const ENCODED_TEXT =
  'subject=R%26D%20quote%20%232&body=Is%205%25%20OK%3F%0D%0AGr%C3%BC%C3%9Fe';

it('passes unencoded text to the Android module, which encodes it', async () => {
  NativeModules.Email = { compose: jest.fn() };

  await createAndroidMailComposer(androidEmailLink).composeEmail(message);

  expect(NativeModules.Email.compose.mock.lastCall.slice(1, 4)).toEqual([
    'a+b@example.com,c@example.com',
    'R&D quote #2',
    'Is 5% OK?\r\nGrüße',
  ]);
});

describe('on iOS', () => {
  /** Without `appleMailResult`, Apple Mail has no account. */
  function createComposer({ appUrls = [], appleMailResult, chosenTitle }) {
    Linking.canOpenURL.mockImplementation(async url => appUrls.includes(url));
    Linking.openURL.mockReset();
    return createIosMailComposer({
      emailLink: iosEmailLink,
      appleMail: {
        canSendMail: async () => appleMailResult !== undefined,
        composeMail: async () => appleMailResult,
      },
      askAppChoice: async titles => titles.indexOf(chosenTitle),
    });
  }

  it.each([
    ['sent', 'sent'],
    ['saved', 'cancelled'],
    ['cancelled', 'cancelled'],
  ])('reports Apple Mail’s %j as %j', async (appleMailResult, expected) => {
    const composer = createComposer({ appleMailResult });

    expect(await composer.composeEmail(message)).toBe(expected);
  });

  it('rejects when Apple Mail fails', async () => {
    const composer = createComposer({ appleMailResult: 'failed' });

    await expect(composer.composeEmail(message)).rejects.toThrow(
      'Mail couldn’t send this email.',
    );
  });

  it('opens Outlook with each value encoded once when Apple Mail has no account', async () => {
    const composer = createComposer({
      appUrls: ['message://', 'ms-outlook://'],
    });

    await composer.composeEmail(message);

    expect(Linking.openURL).toHaveBeenCalledWith(
      `ms-outlook://compose?to=a%2Bb@example.com,c@example.com&${ENCODED_TEXT}`,
    );
  });

  it('opens a mailto URL when it knows none of the installed mail apps', async () => {
    await createComposer({}).composeEmail(message);

    expect(Linking.openURL).toHaveBeenCalledWith(
      `mailto:a%2Bb@example.com,c@example.com?${ENCODED_TEXT}`,
    );
  });

  it('rejects when no app opens the mailto URL', async () => {
    const composer = createComposer({});
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

    await expect(composer.composeEmail(message)).rejects.toThrow(
      'No mail app could be opened.',
    );
  });

  it.each([
    ['Mail', 'sent'],
    ['Gmail', 'unknown'],
    ['Cancel', 'cancelled'],
  ])('reports the choice %j as %j', async (chosenTitle, expectedResult) => {
    const composer = createComposer({
      appUrls: ['message://', 'googlegmail://'],
      appleMailResult: 'sent',
      chosenTitle,
    });

    expect(await composer.composeEmail(message)).toBe(expectedResult);
  });
});
