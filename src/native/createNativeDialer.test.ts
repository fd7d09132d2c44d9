import { Linking } from 'react-native';
import { createNativeDialer } from './createNativeDialer';

const dialer = createNativeDialer();

beforeEach(() => Linking.openURL.mockReset());

it('encodes a # in the dial string', async () => {
  await dialer.openDialer('+12025550142,1,136#');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+12025550142,1,136%23');
});

it('resolves to false when the user cancels iOS’s confirmation', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  Linking.canOpenURL.mockResolvedValue(true);

  expect(await dialer.openDialer('+12025550142')).toBe(false);
});

it('rejects on a device that cannot place calls', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  Linking.canOpenURL.mockResolvedValue(false);

  await expect(dialer.openDialer('+12025550142')).rejects.toThrow(
    'Unable to open URL',
  );
});
