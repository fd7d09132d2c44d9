import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { pressButton } from '../../../dev/testing/pressActions';
import { renderTestApp } from '../../../dev/testing/renderTestApp';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
let testApp;

/** Adds `text` after the field's current value, as typing and pasting do. */
function appendText(label, text) {
  const field = screen.getByLabelText(label);
  return act(async () => fireEvent.changeText(field, field.props.value + text));
}

beforeEach(async () => {
  testApp = await createTestApp({ isSignedIn: false });
  await renderTestApp(testApp);
  await pressButton('Sign in');
});

it('says what an email address looks like when the text is none', async () => {
  await appendText('Work email', 'dana');

  await pressButton('Send code');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter an email address like name@company.com.',
  );
});

it.each([
  ['an empty field', ''],
  ['two typed digits', '99'],
  ['a wrong code', '999999'],
])(
  'submits a code that is pasted after %s',
  async (_description, typedText) => {
    testApp.backend.selectFault = ({ line }) =>
      line === 'POST /auth/verify' ? 400 : undefined;
    await appendText('Work email', ' Rep@Example.com ');
    await pressButton('Send code');
    await appendText('Code', typedText);

    await appendText('Code', '123 456');

    expect(testApp.listRequests('POST /auth/verify').at(-1).values).toEqual({
      email: 'rep@example.com',
      code: '123456',
    });
  },
);

it('returns from the code to the email address on Android’s back button', async () => {
  await appendText('Work email', 'rep@example.com');
  await pressButton('Send code');
  const [, handleBackPress] = addBackListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(screen.getByLabelText('Work email')).toHaveDisplayValue(
    'rep@example.com',
  );
});
