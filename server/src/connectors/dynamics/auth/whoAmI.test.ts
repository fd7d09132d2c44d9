import { parseWhoAmIResponse } from './whoAmI.ts';

it.each([200, 403])(
  'names the administrator for a web page with status %i',
  status => {
    expect(() =>
      parseWhoAmIResponse({ status, headers: new Headers(), body: null }),
    ).toThrow('Ask your IT administrator');
  },
);
