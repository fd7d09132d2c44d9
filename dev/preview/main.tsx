import './preview.css';
import { createRoot, type Root } from 'react-dom/client';
import { createPreviewEnvironment } from './createPreviewEnvironment';
import { ignoreNativeDriverWarning } from './ignoreNativeDriverWarning';
import { Preview } from './Preview';

// Only one tab can open the SQLite file, so a tab holds this lock until it closes.
const TAB_LOCK_NAME = 'preview';

function acquireTabLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(TAB_LOCK_NAME, () => new Promise(() => resolve()))
      .catch(reject);
  });
}

async function renderPreview(root: Root): Promise<void> {
  const { held = [] } = await navigator.locks.query();
  if (held.some(lock => lock.name === TAB_LOCK_NAME)) {
    root.render(
      <p>The preview is open in another tab. Close that tab to use it here.</p>,
    );
  }
  await acquireTabLock();
  root.render(<Preview {...await createPreviewEnvironment()} />);
}

ignoreNativeDriverWarning();
const rootElement = document.getElementById('root');
if (rootElement) {
  await renderPreview(createRoot(rootElement));
}
