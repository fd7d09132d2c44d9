import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the element that shows `text`, once there is one. */
export async function pressText(text: string | RegExp): Promise<void> {
  const element = await screen.findByText(text);
  await act(async () => {
    fireEvent.press(element);
  });
}
