import { salesforceLoginHostSchema } from './connection.schema.ts';

it.each([
  ['test.salesforce.com', 'test.salesforce.com'],
  [' Acme ', 'acme.my.salesforce.com'],
  ['acme--uat', 'acme--uat.sandbox.my.salesforce.com'],
  ['https://Acme.my.salesforce.com/', 'acme.my.salesforce.com'],
  [
    'https://acme.lightning.force.com/lightning/page/home',
    'acme.my.salesforce.com',
  ],
  [
    'acme--uat.sandbox.lightning.force.com',
    'acme--uat.sandbox.my.salesforce.com',
  ],
])('reads the Salesforce address %j as %s', (address, expectedHost) => {
  expect(salesforceLoginHostSchema.parse(address)).toBe(expectedHost);
});

it.each([
  '',
  'example.com',
  'acme.my.salesforce.com.example.com',
  'acme.my.salesforce.com@example.com',
  'acme corp',
])('refuses the Salesforce address %j', address => {
  expect(salesforceLoginHostSchema.safeParse(address).success).toBe(false);
});
