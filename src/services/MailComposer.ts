export interface EmailMessage {
  recipients: string[];
  subject: string;
  body: string;
}

/** Only Apple Mail reports "sent". Every other mail app gives "unknown". */
export type ComposeResult = 'sent' | 'cancelled' | 'unknown';

export interface MailComposer {
  /** Hands `message` to the user's mail app, where they send or discard it. */
  composeEmail(message: EmailMessage): Promise<ComposeResult>;
}
