import { onPremisesLoginSchema } from './onPremisesLogin.schema.ts';

function parseLogin(values) {
  return onPremisesLoginSchema.safeParse({
    serverUrl: 'https://crm.example.com/Sales',
    domain: 'CORP',
    username: 'dana',
    password: 'secret',
    clientId: '',
    ...values,
  });
}

it.each([
  ['https://crm.example.com/Sales/', 'https://crm.example.com/Sales'],
  [' CRM.Example.com/Sales ', 'https://crm.example.com/Sales'],
  ['HTTPS://crm.example.com:443/Sales', 'https://crm.example.com/Sales'],
  [
    'https://crm.example.com/Sales/main.aspx#512',
    'https://crm.example.com/Sales',
  ],
  [
    'https://crm.example.com/Sales/api/data/v9.1/',
    'https://crm.example.com/Sales',
  ],
  ['sales.example.com:444/main.aspx?etn=lead', 'https://sales.example.com:444'],
  ['https://sales.example.com/apps/saleshub', 'https://sales.example.com'],
  [
    '\u202ahttps://crm.example.com/Sales\u202c',
    'https://crm.example.com/Sales',
  ],
  ['https://sales.example.com/XRMServices/2011/', 'https://sales.example.com'],
])('reads the server address %j as %s', (serverUrl, expectedUrl) => {
  expect(parseLogin({ serverUrl }).data.serverUrl).toBe(expectedUrl);
});

it.each([
  ['', 'Enter an address like'],
  ['crm example com', 'Enter an address like'],
  ['https://dana:secret@crm.example.com', 'Enter an address like'],
  ['http://crm.example.com/Sales', 'starts with https://'],
  ['https://acme.crm4.dynamics.com/main.aspx', 'Microsoft’s cloud'],
])('refuses the server address %j with "%s"', (serverUrl, expectedText) => {
  expect(parseLogin({ serverUrl }).error.issues[0].message).toContain(
    expectedText,
  );
});

it.each([
  ['CORP', ' dana ', { domain: 'CORP', username: 'dana' }],
  ['', 'CORP\\dana', { domain: 'CORP', username: 'dana' }],
  ['', 'CORP \\ dana', { domain: 'CORP', username: 'dana' }],
  ['CORP\\', 'dana', { domain: 'CORP', username: 'dana' }],
  ['CORP', '\\dana', { domain: 'CORP', username: 'dana' }],
  ['CORP', '\u200edana\u200b', { domain: 'CORP', username: 'dana' }],
  ['OLD', 'CORP/dana', { domain: 'CORP', username: 'dana' }],
  ['CORP', 'dana@example.com', { domain: '', username: 'dana@example.com' }],
])(
  'reads the domain %j and username %j as %j',
  (domain, username, expectedAccount) => {
    expect(parseLogin({ domain, username }).data).toMatchObject(
      expectedAccount,
    );
  },
);

it('requires a domain for a username that has none', () => {
  expect(parseLogin({ domain: '' }).error.issues).toMatchObject([
    { path: ['domain'] },
  ]);
});

it('reports every empty field at once', () => {
  const { error } = parseLogin({ serverUrl: '', username: '', password: '' });

  expect(error.issues.map(issue => issue.path[0])).toEqual([
    'serverUrl',
    'username',
    'password',
  ]);
});

it('keeps the spaces around a password', () => {
  expect(parseLogin({ password: ' secret ' }).data.password).toBe(' secret ');
});
