import { z } from 'zod';
import { createTextSchema } from './common.schema.ts';

// React Native's URL class is incomplete, so addresses are parsed with patterns.
const ADDRESS_PATTERN = /^([a-z]+:\/\/)?([^/?#]*)\/*([^/?#]*)/i;
const SERVER_URL_PATTERN =
  /^https:\/\/([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(\/[\w-]+)?$/;
/** First path segments that belong to Dynamics itself and so are not an organization's name. */
const APPLICATION_SEGMENT_PATTERN =
  /^(api|apps|nga|uclient|webresources|xrmservices|.*\.(aspx|html?))$/i;
const CLOUD_URL_PATTERN = /^https:\/\/[^/]+\.dynamics\.com(:|\/|$)/;

/** Text that is copied from an email or a chat can contain direction marks and zero-width spaces. */
function removeFormatCharacters(text: string): string {
  return text.replace(/\p{Cf}/gu, '');
}

function createPastedTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).overwrite(removeFormatCharacters).trim();
}

/** Reduces the address of any Dynamics page to its origin and, where it has one, its organization. */
function normalizeServerUrl(address: string): string {
  const [, scheme = 'https://', host = '', segment = ''] =
    ADDRESS_PATTERN.exec(address) ?? [];
  const origin = (scheme + host).toLowerCase().replace(/:443$/, '');
  return segment === '' || APPLICATION_SEGMENT_PATTERN.test(segment)
    ? origin
    : `${origin}/${segment}`;
}

const serverUrlSchema = createPastedTextSchema(4000)
  .transform(normalizeServerUrl)
  .pipe(
    z
      .string()
      .startsWith(
        'https://',
        'Use an address that starts with https://. Your administrator can tell you which.',
      )
      .regex(
        SERVER_URL_PATTERN,
        'Enter an address like https://crm.company.com/Sales.',
      )
      .refine(
        url => !CLOUD_URL_PATTERN.test(url),
        'This address is in Microsoft’s cloud. Choose Dynamics 365 above.',
      ),
  );

/** A domain in `username`, as DOMAIN\user or user@domain, takes precedence over `domain`. */
function splitAccountName(
  domain: string,
  username: string,
): { domain: string; username: string } {
  const [, prefix, name = username] =
    /^(.*?)\s*[\\/]+\s*(.*)$/.exec(username) ?? [];
  return {
    domain: name.includes('@') ? '' : prefix || domain.replace(/\\$/, ''),
    username: name,
  };
}

export const onPremisesLoginSchema = z
  .object({
    serverUrl: serverUrlSchema,
    domain: createPastedTextSchema(255),
    username: createPastedTextSchema(320).regex(
      /[^\\/]$/,
      'Enter your username.',
    ),
    password: createTextSchema(256).min(1, 'Enter your password.'),
    /** Afterdial's id in AD FS. Empty for a server that uses Windows authentication. */
    clientId: createPastedTextSchema(200),
  })
  .transform(login => ({
    ...login,
    ...splitAccountName(login.domain, login.username),
  }))
  .refine(
    // The NTLM library percent-encodes other characters of a domain, which would fail the logon.
    ({ domain, username }) =>
      username.includes('@') || /^[\w.-]+$/.test(domain),
    {
      path: ['domain'],
      error:
        'Enter a domain like COMPANY, or a username like name@company.com.',
    },
  );
export type OnPremisesLogin = z.infer<typeof onPremisesLoginSchema>;
