import { act, fireEvent, screen } from '@testing-library/react-native';
import { invariant } from 'es-toolkit';

/** Presses the element that shows `text`, once there is one. */
export async function pressText(text: string | RegExp): Promise<void> {
  const element = await screen.findByText(text);
  await act(async () => {
    fireEvent.press(element);
  });
}

/** Presses the last match, because dialogs and pushed screens render after what they cover. */
export async function pressControl(
  role: string,
  name: string | RegExp,
): Promise<void> {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  invariant(control, `No element has role "${role}" and name ${String(name)}`);
  await act(async () => {
    fireEvent.press(control);
  });
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}
