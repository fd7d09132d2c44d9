import { randomUUID } from 'node:crypto';
import { ApiUser } from '../../../dev/testing/ApiUser.ts';
import { startTestBackend } from '../../../dev/testing/startTestBackend.ts';

const JPEG = Buffer.from('ffd8ffe000104a464946', 'hex');
const PNG = Buffer.from('89504e470d0a1a0a0000', 'hex');
const FIVE_MEGABYTES = 5_242_880;

let backend;
let user;

beforeAll(async () => {
  backend = await startTestBackend();
  user = await new ApiUser(backend).signIn();
});
afterAll(() => backend.close());

function uploadFile(content, { id, uploader = user } = {}) {
  const form = new FormData();
  form.append('file', new Blob([content], { type: 'image/jpeg' }), 'card.jpg');
  return uploader.http.post('/media', form, { params: { id } });
}

function downloadFile(path) {
  return user.http.get(path, { responseType: 'arraybuffer' });
}

it.each([
  ['image/jpeg', JPEG],
  ['image/png', PNG],
])(
  'returns an uploaded %s with the type of its content',
  async (expectedType, content) => {
    const upload = await uploadFile(content);

    const response = await downloadFile(upload.data.path);

    expect([response.headers['content-type'], response.data]).toEqual([
      expectedType,
      content,
    ]);
  },
);

it('returns the same path for a repeated upload', async () => {
  const id = randomUUID();
  await uploadFile(JPEG, { id });

  const response = await uploadFile(JPEG, { id });

  expect(response.data).toEqual({ path: `/media/${id}` });
});

it("answers 404 for another user's image", async () => {
  const upload = await uploadFile(JPEG);
  const otherUser = await new ApiUser(backend).signIn();

  expect((await otherUser.http.get(upload.data.path)).status).toBe(404);
});

it('keeps an image when another user uploads with the same id', async () => {
  const id = randomUUID();
  await uploadFile(JPEG, { id });

  await uploadFile(PNG, { id, uploader: await new ApiUser(backend).signIn() });

  expect((await downloadFile(`/media/${id}`)).data).toEqual(JPEG);
});

it('answers 401 to an upload without a session', async () => {
  expect(
    (await uploadFile(JPEG, { uploader: new ApiUser(backend) })).status,
  ).toBe(401);
});

it.each([
  [FIVE_MEGABYTES, 201],
  [FIVE_MEGABYTES + 1, 413],
])(
  'answers an image of %i bytes with %i',
  async (byteCount, expectedStatus) => {
    expect((await uploadFile(Buffer.concat([JPEG], byteCount))).status).toBe(
      expectedStatus,
    );
  },
);

it.each(['', '<svg xmlns="http://www.w3.org/2000/svg"/>'])(
  'answers 415 to the content %j',
  async content => {
    expect((await uploadFile(content)).status).toBe(415);
  },
);

it.each([
  ['application/json', '{}'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=b', '--b--\r\n'],
  [
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="card.jpg"\r\n\r\ncut off',
  ],
])('answers 400 to %s with the body %j', async (contentType, body) => {
  const response = await user.http.post('/media', body, {
    headers: { 'Content-Type': contentType },
  });

  expect(response.status).toBe(400);
});
