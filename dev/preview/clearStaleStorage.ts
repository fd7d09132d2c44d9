const DATABASE_ID_STORAGE_KEY = 'fake:databaseId';

/** Clears the fake device if it was last used with another database, whose session and clock it still has. */
export async function clearStaleStorage(databaseId: string): Promise<void> {
  const previousId = localStorage.getItem(DATABASE_ID_STORAGE_KEY);
  if (previousId !== null && previousId !== databaseId) {
    const rootDirectory = await navigator.storage.getDirectory();
    for await (const entryName of rootDirectory.keys()) {
      await rootDirectory.removeEntry(entryName, { recursive: true });
    }
    localStorage.clear();
  }
  localStorage.setItem(DATABASE_ID_STORAGE_KEY, databaseId);
}
