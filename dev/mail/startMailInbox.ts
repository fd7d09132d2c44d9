import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { z } from 'zod';

export interface InboxMessage {
  to: string;
  subject: string;
}

export interface MailInbox {
  smtpUrl: string;
  /** Oldest first. */
  messages: InboxMessage[];
  getSignInCode(email: string): string;
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps every message and delivers none. */
export async function startMailInbox(
  onMessage?: (message: InboxMessage) => void,
): Promise<MailInbox> {
  const messages: InboxMessage[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(mail => {
        const message = {
          to: session.envelope.rcptTo
            .map(recipient => recipient.address)
            .join(),
          subject: mail.subject ?? '',
        };
        messages.push(message);
        onMessage?.(message);
        callback();
      }, callback);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { port } = z.object({ port: z.number() }).parse(smtp.server.address());

  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    messages,
    getSignInCode(email) {
      const code = messages
        .findLast(message => message.to === email)
        ?.subject.match(/\d{6}/)?.[0];
      if (!code) {
        throw new Error(`The inbox has no sign-in code for "${email}"`);
      }
      return code;
    },
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}
