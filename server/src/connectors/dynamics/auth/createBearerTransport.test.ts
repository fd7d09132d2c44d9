import { createBearerTransport } from './createBearerTransport.ts';

/** `statusesByToken` holds the server's answers to the stored and the renewed token. */
function sendRequest(statusesByToken) {
  const transport = createBearerTransport(
    {
      sendRequest: async ({ headers }) => ({
        status: statusesByToken[headers.Authorization.replace('Bearer ', '')],
      }),
    },
    'stored',
    async () => 'renewed',
  );
  return transport.sendRequest({ method: 'GET', headers: {} });
}

it.each([401, 302])('renews the token after status %i', async status => {
  expect(await sendRequest({ stored: status, renewed: 200 })).toEqual({
    status: 200,
  });
});

it('throws "needsReauth" when the renewed token gets status 401', async () => {
  await expect(
    sendRequest({ stored: 401, renewed: 401 }),
  ).rejects.toMatchObject({ kind: 'needsReauth' });
});

it('returns a redirect that the renewed token also gets, as during maintenance', async () => {
  expect(await sendRequest({ stored: 302, renewed: 302 })).toEqual({
    status: 302,
  });
});
