import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import Database from 'better-sqlite3';
import { startServer } from '../../e2e/support/server';
import { catalogOf, photoForm, PIXEL, PRODUCT, signedIn, VIDEO } from '../fixtures/staff';
import { readLength, readLink } from './readers';

let server, staff;
before(async () => {
  server = await startServer();
  staff = await signedIn(server);
});
after(() => server.stop());

const named = async (call, name) =>
  (await catalogOf(server, call)).filter((item) => (item.name ?? item.title) === name);
async function refusal(sending, status, ...texts) {
  const reply = await sending;
  const page = await reply.text();
  assert.equal(reply.status, status);
  for (const text of texts) assert.ok(page.includes(text), text);
}

test('a product is read as people type it, and a form sent twice adds it once', async () => {
  const form = { ...PRODUCT, id: '0123456789abcdef', name: ' Twice ', coverage: '45 sq ft', price: '$1,200.50' };
  await Promise.all([staff.post('/products/new', form), staff.post('/products/new', form)]);
  await staff.post('/products/new', { ...form, name: 'After Back' });
  assert.deepEqual(await named('products', 'Twice'), [
    {
      id: form.id,
      name: 'Twice',
      category: 'overlay',
      unit: 'bag',
      coverageSqFtPerUnit: 45,
      listPrice: 1200.5,
      active: true,
    },
  ]);
  assert.equal((await named('products', 'After Back')).length, 1);
});

test('a mistake comes back with its values and its cause', async () => {
  const form = { ...PRODUCT, name: 'x'.repeat(201), category: '', price: 'forty' };
  await refusal(staff.post('/products/new', form), 422, 'value="forty"', 'Not a number', 'limit is 200', 'Choose one');
  const contacts = { version: '1', supplierOrderEmail: 'a@example.com?bcc=b%40example.org', supportPhone: '555' };
  await refusal(staff.post('/contacts/only', contacts), 422, 'Enter one email address', 'at least 7 digits');
  const article = (length) => ({ title: 'Long', body: `a${'\r\n'.repeat(length - 2)}b` });
  await refusal(staff.post('/articles/new', article(10_001)), 422, '10,001 characters');
  assert.equal((await staff.post('/articles/new', article(10_000))).status, 303);
});

test('the second of two editors is told, and does not overwrite the first', async () => {
  await staff.post('/products/ov-102', { ...PRODUCT, name: 'First', version: '1' });
  const second = { ...PRODUCT, name: 'Second', version: '1' };
  await refusal(staff.post('/products/ov-102', second), 409, 'someone else changed', 'First', 'value="Second"');
  assert.equal((await named('products', 'First')).length, 1);

  await staff.post('/articles/ar-101', { title: 'Edited', body: 'Text', version: '1' });
  await refusal(staff.post('/articles/ar-101/delete?version=1'), 409, 'Not deleted');
  await staff.post('/articles/ar-101/delete?version=2');
  await refusal(staff.post('/articles/ar-101', { title: 'Late', body: 'Kept', version: '2' }), 409, 'deleted', 'Kept');
});

test('a failed write says so and keeps the form', async (t) => {
  const db = new Database(join(server.dataDir, 'catalog.db'));
  db.exec(`create trigger failing before insert on products begin select raise(abort, 'disk is full'); end`);
  t.after(() => db.exec('drop trigger failing').close());
  await refusal(staff.post('/products/new', PRODUCT), 500, 'Not saved', 'value="Pool Deck Mix"');
});

test('a photo is judged by its bytes, kept under our name, moved, and deleted with its file', async () => {
  const upload = (...parts) => staff.post('/photos/new', photoForm(new File(parts, '../../wall.png')));
  const padding = (total) => Buffer.alloc(total - PIXEL.length);
  await refusal(upload('<svg/>'), 422, 'JPEG, PNG or WebP picture', 'value="Garden wall"');
  await refusal(upload(PIXEL, padding(10 * 2 ** 20 + 1)), 422, 'the limit is 10 MB');
  await upload(PIXEL, padding(10 * 2 ** 20));

  const [{ id, imageUrl, sort }] = await named('media', 'Garden wall');
  assert.match(imageUrl, /^\/media\/photos\/[\da-f]{32}\.png$/);
  assert.equal((await (await fetch(server.url + imageUrl)).arrayBuffer()).byteLength, 10 * 2 ** 20);
  await staff.post(`/photos/${id}/up?from=${sort}`);
  assert.equal((await catalogOf(server, 'media')).filter(({ book }) => book === 'verticalPhotos').at(-2).id, id);
  await staff.post(`/photos/${id}/delete?version=1`);
  assert.deepEqual(readdirSync(join(server.dataDir, 'photos')), []);
});

test('markup in any field stays text on every page that shows it', async () => {
  const markup = '"></textarea><script>alert(1)</script>';
  const id = (digit) => digit.repeat(16);
  await staff.post('/products/new', { ...PRODUCT, id: id('1'), name: markup, unit: markup });
  await staff.post('/photos/new', { ...photoForm(), id: id('2'), title: markup, caption: markup });
  await staff.post('/videos/new', { ...VIDEO, id: id('3'), title: markup, caption: markup });
  await staff.post('/articles/new', { id: id('4'), title: markup, body: markup });
  const paths = ['products', 'photos', 'videos', 'articles'].flatMap((name, at) => [
    `/${name}?book=${VIDEO.book}`,
    `/${name}/${id(`${at + 1}`)}`,
  ]);
  const replies = [
    ...[...paths, `/photos/${id('2')}/delete`, `/products?q=${encodeURIComponent(markup)}`].map(staff.get),
    staff.post('/articles/new', { title: markup, body: `${markup} [a](javascript:alert(1))`, preview: 'yes' }),
    staff.post('/contacts/only', { supportEmail: markup }),
  ];
  for (const reply of await Promise.all(replies)) {
    const page = await reply.text();
    assert.match(page, /&lt;script&gt;/);
    assert.doesNotMatch(page, /<script|href="javascript/);
  }
});

test('video lengths and links are read as people type them', () => {
  const lengths = ['12:34', ' 0:12:34', '12 min 34 s', '754s', '1:02:03', '12', '1:60', '0:00', ''];
  const none = undefined;
  assert.deepEqual(
    lengths.map((typed) => readLength(typed).value),
    [754, 754, 754, 754, 3723, none, none, none, none],
  );
  assert.equal(readLink(' example.com/a b ').value, 'https://example.com/a%20b');
  for (const link of ['http://example.com', 'javascript:alert(1)', 'https://a:b@example.com', 'a clip', '/admin', '']) {
    assert.ok(readLink(link).problem, link);
  }
});
