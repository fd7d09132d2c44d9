import type * as EmailLink from 'react-native-email-link';
import { UserError } from '../domain/UserError';
import type {
  ComposeResult,
  EmailMessage,
  MailComposer,
} from '../services/MailComposer';
import type { Spec } from './specs/NativeMailComposer';

const APPLE_MAIL = { id: 'apple-mail', title: 'Mail' };
/** react-native-email-link opens `mailto:`, and so the user's default mail app, for this id. */
const DEFAULT_MAIL_APP_ID = APPLE_MAIL.id;

export const APP_CHOICE_TITLE = 'Send with';

interface IosMailLibraries {
  emailLink: typeof EmailLink;
  appleMail: Spec;
  /** Resolves the index of the chosen title. Any other index means that the user cancelled. */
  askAppChoice: (titles: string[]) => Promise<number>;
}

/** A mailto URL has CRLF line breaks (RFC 6068). */
function convertLineBreaks(text: string): string {
  return text.replace(/\r?\n/g, '\r\n');
}

function encodeAddress(address: string): string {
  return address.split('@').map(encodeURIComponent).join('@');
}

export function createAndroidMailComposer(
  emailLink: typeof EmailLink,
): MailComposer {
  return {
    async composeEmail({ recipients, subject, body }) {
      // On Android the library percent-encodes every value itself.
      await emailLink.openComposer({
        title: APP_CHOICE_TITLE,
        to: recipients.join(','),
        subject,
        body: convertLineBreaks(body),
      });
      return 'unknown';
    },
  };
}

export function createIosMailComposer({
  emailLink,
  appleMail,
  askAppChoice,
}: IosMailLibraries): MailComposer {
  async function listOtherMailApps(): Promise<(typeof APPLE_MAIL)[]> {
    try {
      const apps = await emailLink.getEmailClients();
      return apps.filter(app => app.id !== APPLE_MAIL.id);
    } catch (error) {
      // The library rejects when it finds no mail app.
      if (error instanceof emailLink.EmailException) {
        return [];
      }
      throw error;
    }
  }

  async function openAppleMail({
    recipients,
    subject,
    body,
  }: EmailMessage): Promise<ComposeResult> {
    const result = await appleMail.composeMail(recipients, subject, body);
    if (result === 'failed') {
      throw new UserError('Mail couldn’t send this email. Please try again.');
    }
    return result === 'sent' ? 'sent' : 'cancelled';
  }

  async function openMailApp(
    appId: string,
    { recipients, subject, body }: EmailMessage,
  ): Promise<ComposeResult> {
    try {
      // On iOS the library inserts the values into its URL unchanged.
      await emailLink.openComposer({
        app: appId,
        to: recipients.map(encodeAddress).join(','),
        subject: encodeURIComponent(subject),
        body: encodeURIComponent(convertLineBreaks(body)),
      });
      return 'unknown';
    } catch {
      // iOS gives no reason, and its error message contains the whole email.
      throw new UserError(
        'No mail app could be opened. Set one up, then try again.',
      );
    }
  }

  return {
    async composeEmail(message) {
      const apps = [
        ...((await appleMail.canSendMail()) ? [APPLE_MAIL] : []),
        ...(await listOtherMailApps()),
      ];
      if (apps.length === 0) {
        return openMailApp(DEFAULT_MAIL_APP_ID, message);
      }
      const appIndex =
        apps.length > 1 ? await askAppChoice(apps.map(app => app.title)) : 0;
      const app = apps[appIndex];
      if (!app) {
        return 'cancelled';
      }
      return app === APPLE_MAIL
        ? openAppleMail(message)
        : openMailApp(app.id, message);
    },
  };
}
