import { emailSchema } from '@afterdial/contracts';
import { compact, uniq } from 'es-toolkit';
import { SHARED_LOCAL_PARTS } from './vocabulary';
import { foldText, ITEM_SEPARATOR, joinWords, listWords } from './words';

const EMAIL_LABEL =
  /^(?:e-?mail|mail|courriel|correo|e-?post|e)(?:\s*:\s*|\.?\s+(?!@))/;
const DOMAIN_PATTERN = /(?:[a-z0-9-]+\.)+[a-z]{2,}/;
const WEBSITE_PATTERN =
  /(?:https?:\/\/|\bwww\. ?)\S+(?: [a-z]{2,3}$)?|\b[a-z0-9-]{3,}(?:\. ?[a-z]{2,3}|\.[a-z]{4,})+(?:\/\S*|$)/;

/** The recognizer often puts a space beside a dot, or reads the dot as a comma. */
function parseDomain(text: string): string {
  const repairedText = text
    .replace(/\s(?:www|https?)\b.*/, '')
    .replace(/, ?(?=(?:com|net|org|[a-z]{2})$)/, '.')
    .replace(/ ?\. ?/g, '.')
    .replace(/(\w)- (?=\w)/g, '$1-');
  const match = DOMAIN_PATTERN.exec(repairedText);
  return match?.index === 0 ? match[0] : '';
}

function parseLocalPart(text: string, cardWords: string[]): string {
  const repairedText = text.replace(/ ?([._-]) ?/g, '$1');
  if (/^[a-z]\S*$/.test(repairedText)) {
    return repairedText;
  }
  // In "robin sample@…" the dot is lost. "sample@…" would be plausible and wrong.
  const [localPart = '', previousWord = ''] = repairedText
    .split(/[\s:<(]+/)
    .reverse();
  const isTruncated =
    previousWord.length > 2 && cardWords.includes(previousWord);
  return isTruncated ? '' : localPart;
}

export function findWebsite(text: string): string | undefined {
  // Only text without spaces is folded, so that "Prof. Ng" is not taken for a domain.
  const isUrl = !text.includes(' ') || /www\.|https?:/i.test(text);
  return WEBSITE_PATTERN.exec(isUrl ? foldText(text) : text)?.[0];
}

function listWebsiteDomains(lines: string[]): string[] {
  return lines
    .flatMap(line => line.split(ITEM_SEPARATOR))
    .filter(item => !item.includes('@'))
    .map(item =>
      parseDomain(
        findWebsite(item)?.replace(/^(?:https?:\/\/)?(?:www\. ?)?/, '') ?? '',
      ),
    );
}

function listEmails(lines: string[]): string[] {
  const items = foldText(lines.join('\n'))
    .replace(/@\n/g, '@')
    .replace(/[([]at[)\]]/g, '@')
    .split('\n')
    .flatMap(line => line.split(ITEM_SEPARATOR));
  const cardWords = items
    .filter(item => !/[@\d]/.test(item))
    .flatMap(listWords);
  const websiteDomains = listWebsiteDomains(lines);
  return compact(
    items.map(item => {
      const [localPartText = '', domainText = ''] = item
        .trim()
        .replace(EMAIL_LABEL, '')
        .split('@');
      // A domain that has lost its dot can be restored from the card's website.
      const domain =
        parseDomain(domainText.trim()) ||
        websiteDomains.find(
          website => joinWords(website) === joinWords(domainText),
        );
      return emailSchema.safeParse(
        `${parseLocalPart(localPartText.trim(), cardWords)}@${domain ?? ''}`,
      ).data;
    }),
  );
}

export function getLocalPart(email: string): string {
  return email.split('@')[0] ?? '';
}

/** Returns the person's own address in preference to a shared one such as info@, or "". */
export function findCardEmail(lines: string[]): string {
  const emails = listEmails(lines);
  return (
    emails.find(email => !SHARED_LOCAL_PARTS.has(getLocalPart(email))) ??
    emails[0] ??
    ''
  );
}

/** Returns the domains of the card's email addresses and websites. */
export function listCardDomains(lines: string[]): string[] {
  const emailDomains = listEmails(lines).map(email => email.split('@')[1]);
  return uniq(compact([...emailDomains, ...listWebsiteDomains(lines)]));
}
