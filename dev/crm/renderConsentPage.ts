import { escape } from 'es-toolkit';

/** Returns a fake vendor's sign-in page, with one link for each way that the sign-in can end. */
export function renderConsentPage(
  vendorName: string,
  userName: string,
  urlsByLabel: Record<string, string>,
): string {
  const links = Object.entries(urlsByLabel).map(
    ([label, url]) => `<a href="${escape(url)}">${escape(label)}</a>`,
  );
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Fake ${escape(vendorName)}</title>
  <link rel="icon" href="data:,">
  <style>
    body { max-width: 340px; margin: 48px auto; padding: 0 16px; font: 16px/1.5 system-ui, sans-serif; color: #1d283a; }
    a { display: block; margin-top: 12px; padding: 12px; border: 1px solid #7c8a9e; border-radius: 8px; color: inherit; text-align: center; text-decoration: none; }
    a:first-of-type { background: #1d283a; color: white; }
  </style>
  <h1>Fake ${escape(vendorName)}</h1>
  <p>Afterdial asks for access to the data of ${escape(userName)}.</p>
  ${links.join('\n  ')}
</html>`;
}
