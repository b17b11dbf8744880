import {idOfFile} from '@sanh/common/files/endpoints';
import {DAY} from '@sanh/common/rules/dates';
import {files} from '@sanh/server/platform/files/tables';
import {eq} from 'drizzle-orm';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {addMall, jpeg} from '../../support/records';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();
const {tenantUser, executive} = await addMall(server);

test('an upload is stored encrypted, and only its uploader can fetch it', async () => {
  const file = await tenantUser.upload(
    'photo',
    await jpeg(),
    'Ảnh hỏng điện.png',
  );
  expect(file).toMatchObject({
    name: 'Ảnh hỏng điện.png',
    mimeType: 'image/jpeg',
    width: 640,
  });

  const bytes = Buffer.from(
    await (await tenantUser.send(file.url)).arrayBuffer(),
  );
  expect(bytes).toHaveLength(file.size);
  const [row] = await server.ctx.db
    .select()
    .from(files)
    .where(eq(files.id, idOfFile(file.url)));
  expect(row.sealedContent.includes(bytes.subarray(0, 16))).toBe(false);
  expect((await executive.send(file.url)).status).toBe(404);
});

test.each([
  ['H%E1%BB%A3p%20%C4%91%E1%BB%93ng.jpg', 'Hợp đồng.jpg'],
  ['Gi%E1%BA%A3m%2050%25.jpg', 'Giảm 50%.jpg'],
  ['Giảm 50%.jpg', 'Giảm 50%.jpg'],
  ['a%00.jpg', 'photo'],
])('an upload sent as %s is named %s', async (sent, name) => {
  const file = await tenantUser.upload('photo', await jpeg(), sent);
  expect(file.name).toBe(name);
});

test.each(['Hóa đơn.jpg', 'Hóa.jpg', "a';b=c.jpg", '한국 🙂.jpg'])(
  '%s is downloaded under a header that holds it',
  async name => {
    const {url} = await tenantUser.upload('photo', await jpeg(), name);
    const {headers} = await tenantUser.send(url);
    expect(decodeURIComponent(headers.get('content-disposition'))).toContain(
      name,
    );
  },
);

test.each(['plan', 'pdf', 'import'])(
  'a tenant cannot upload a large file as a %s',
  async kind => {
    await expect(tenantUser.upload(kind, await jpeg())).rejects.toMatchObject({
      code: 'forbidden',
    });
  },
);

test('a photo is turned upright, fitted to 1600 pixels and stripped of metadata', async () => {
  const sideways = await sharp(await jpeg(3200, 1600))
    .withMetadata({orientation: 6})
    .toBuffer();
  const file = await tenantUser.upload('photo', sideways);
  const stored = await sharp(
    await (await tenantUser.send(file.url)).arrayBuffer(),
  ).metadata();
  expect([stored.width, stored.height, stored.exif]).toEqual([
    800,
    1600,
    undefined,
  ]);
});

test.each([
  [
    'an SVG',
    'photo',
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    'not_an_image',
  ],
  ['an empty file', 'photo', '', 'not_an_image'],
  ['half a JPEG', 'photo', (await jpeg()).subarray(0, 1000), 'not_an_image'],
  [
    'a photo over 2 MB',
    'photo',
    Buffer.alloc(2 * 1024 * 1024 + 1),
    'file_too_large',
  ],
  [
    'a plan over 40 megapixels',
    'plan',
    await jpeg(8000, 5001),
    'image_too_large',
  ],
  ['text named as a PDF', 'pdf', 'hello', 'not_a_pdf'],
])('%s is refused', async (_, kind, bytes, code) => {
  await expect(executive.upload(kind, bytes)).rejects.toMatchObject({code});
});

test('an upload that no record names is deleted after a week', async () => {
  const file = await tenantUser.upload('photo', await jpeg());
  server.clock.advance(6 * DAY);
  await server.runDailyJob();
  expect((await tenantUser.send(file.url)).status).toBe(200);
  server.clock.advance(2 * DAY);
  await server.runDailyJob();
  expect((await tenantUser.send(file.url)).status).toBe(404);
});
