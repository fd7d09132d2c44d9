import { createNativeCallDirectory } from './createNativeCallDirectory';

const createRejectingDirectory = error =>
  createNativeCallDirectory({ replaceEntries: () => Promise.reject(error) });

it('passes one tab-separated line per entry', async () => {
  const replaceEntries = jest.fn();

  await createNativeCallDirectory({ replaceEntries }).replaceEntries([
    { digits: '4930231250', label: 'Jörg Weiß' },
    { digits: '12025550142', label: 'Priya Raman · Halden' },
  ]);

  expect(replaceEntries).toHaveBeenCalledWith(
    '4930231250\tJörg Weiß\n12025550142\tPriya Raman · Halden',
  );
});

it.each(['2', '7', '102'])('returns the error code %s', async code => {
  const directory = createRejectingDirectory({ code });

  expect(await directory.replaceEntries([])).toBe(code);
});

it('does not treat a disabled extension as an error', async () => {
  const directory = createRejectingDirectory({ code: '6' });

  expect(await directory.replaceEntries([])).toBeNull();
});

it('rethrows an error that has no code', async () => {
  const directory = createRejectingDirectory(new Error('Out of memory'));

  await expect(directory.replaceEntries([])).rejects.toThrow('Out of memory');
});
