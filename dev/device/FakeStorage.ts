/** Where the fakes keep their state: `localStorage` in the preview, memory in tests. */
export type FakeStorage = Pick<Storage, 'getItem' | 'setItem'>;

export function createMemoryStorage(): FakeStorage {
  const values = new Map<string, string>();
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
  };
}
