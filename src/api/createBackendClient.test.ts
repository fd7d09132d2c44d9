import { createBackendClient } from './createBackendClient';

function createClient(adapter) {
  return createBackendClient({
    transport: { adapter },
    getToken: () => 'token',
    onUnauthorized: () => {},
  });
}

it.each(['createRecord', 'updateRecord', 'deleteRecord'])(
  'fails %s as transient when a proxy answers with a page and status 200',
  async methodName => {
    const client = createClient(async config => ({
      config,
      status: 200,
      headers: {},
      data: '<h1>Down for maintenance</h1>',
    }));

    await expect(
      client[methodName]('connection-id', 'activity', {}, {}),
    ).rejects.toMatchObject({ kind: 'transient' });
  },
);

it('gives a write a timeout of 10 seconds', async () => {
  const timeoutsMs = [];
  const client = createClient(async config => {
    timeoutsMs.push(config.timeout);
    return { config, status: 202, headers: {} };
  });

  await client.createRecord('connection-id', 'activity', {});

  expect(timeoutsMs).toEqual([10_000]);
});
