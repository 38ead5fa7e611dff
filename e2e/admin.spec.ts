import { expect } from '@playwright/test';
import { test } from './support/app';
import { press, signIn } from './support/console';
import { catalogNamed, catalogOf, PIXEL } from '../server/fixtures/staff';

test('staff find, reprice, retire and bring back a product, and lose nothing when signed out', async ({
  page,
  context,
  server,
}) => {
  const mix = async () => (await catalogOf(server, 'products')).find(({ id }) => id === 'ov-101');
  await signIn(page, server);
  await page.getByLabel('Search products').fill('mix overlay a');
  await press(page, 'Search');
  await press(page, 'Retire Overlay Mix A');
  await expect(page.getByRole('status')).toContainText('is retired');
  expect((await mix()).active).toBe(false);
  await press(page, 'Bring back Overlay Mix A');

  await page.getByRole('link', { name: 'Overlay Mix A' }).click();
  await page.getByLabel('List price').fill('forty');
  await press(page, 'Save');
  await expect(page.getByLabel('List price')).toHaveAccessibleDescription(/Not a number/);
  await page.getByLabel('List price').fill('$44,50');
  await context.clearCookies();
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'You are signed out' })).toBeVisible();
  await signIn(await context.newPage(), server);
  await page.reload();
  await expect(page.getByRole('status')).toHaveText('Saved Overlay Mix A.');
  expect(await mix()).toMatchObject({ listPrice: 44.5, active: true });
});

test('a photo survives a mistake in its form, and the sample clips play', async ({ page, server }) => {
  await signIn(page, server);
  await page.goto(`${server.url}/admin/photos/new`);
  await page.getByLabel('Photo').setInputFiles({ name: 'wall.png', mimeType: 'image/png', buffer: PIXEL });
  await press(page, 'Save');
  await expect(page.getByAltText('The chosen picture')).toBeVisible();
  await page.getByLabel('Title').fill('Garden wall');
  await press(page, 'Save');
  await expect(page.getByRole('status')).toHaveText('Saved Garden wall.');

  const clips = (await catalogOf(server, 'media')).filter(({ videoUrl }) => videoUrl);
  expect(clips).toHaveLength(3);
  for (const { videoUrl, durationSeconds } of clips) {
    await page.goto(server.url + videoUrl);
    const video = page.locator('video');
    await video.evaluate((player: HTMLVideoElement) => player.play());
    await expect.poll(() => video.evaluate((player: HTMLVideoElement) => player.currentTime)).toBeGreaterThan(0);
    await expect(video).toHaveJSProperty('duration', durationSeconds);
  }
});

test('a photo too large to be read loses nothing typed', async ({ page, server }) => {
  await signIn(page, server);
  await page.goto(`${server.url}/admin/photos/new`);
  await page.getByLabel('Title').fill('Garden wall');
  await page.getByLabel('Caption').fill('Carved by hand');
  await page
    .getByLabel('Photo')
    .setInputFiles({ name: 'a.png', mimeType: 'image/png', buffer: Buffer.alloc(20 * 2 ** 20) });
  await press(page, 'Save');
  await expect(page.getByText('Go back and choose a photo of up to 10 MB')).toBeVisible();
  await page.goBack();
  await page.getByLabel('Photo').setInputFiles({ name: 'a.png', mimeType: 'image/png', buffer: PIXEL });
  await press(page, 'Save');
  expect(await catalogNamed(server, 'media', 'Garden wall')).toMatchObject([{ caption: 'Carved by hand' }]);
});

test('the console works by keyboard alone, with the focus always in sight', async ({ page, server }) => {
  const { keyboard } = page;
  const focused = page.locator(':focus');
  async function tabTo(role, name) {
    const target = page.getByRole(role, { name }).first();
    for (let tabs = 0; tabs < 60 && !(await target.and(focused).count()); tabs += 1) await keyboard.press('Tab');
    await expect(target).toBeFocused();
    await expect(target).toBeInViewport();
    await expect(target).toHaveCSS('outline-style', 'solid');
  }
  const enter = () => Promise.all([page.waitForEvent('load'), keyboard.press('Enter')]);
  async function use(role, name) {
    await tabTo(role, name);
    await enter();
  }
  async function type(role, name, text) {
    await tabTo(role, name);
    await keyboard.type(text);
  }
  const notice = page.getByRole('status');

  await page.goto(`${server.url}/admin`);
  await expect(page.getByLabel('Password')).toBeFocused();
  await keyboard.type(server.password);
  await enter();

  await use('link', 'Add product');
  await type('textbox', 'Name', 'Keyed Mix');
  await type('combobox', 'Category', 'Ov');
  await type('textbox', 'Unit', 'bag');
  await type('textbox', 'List price', '40');
  await enter();
  await expect(focused).toHaveAccessibleName('Coverage');
  await keyboard.type('50');
  await enter();
  await type('searchbox', 'Search products', 'keyed');
  await enter();
  await use('button', 'Retire Keyed Mix');
  await expect(focused).toHaveAccessibleName('Bring back Keyed Mix');

  await use('link', 'Photos');
  await use('link', /^Horizontal/);
  await use('link', 'Add photo');
  await tabTo('button', 'Photo');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), keyboard.press('Space')]);
  await chooser.setFiles({ name: 'patio.png', mimeType: 'image/png', buffer: PIXEL });
  await type('textbox', 'Title', 'Patio');
  await enter();
  await use('button', 'Move Patio up');
  await expect(focused).toHaveAccessibleName('Move Patio up');
  await enter();
  await expect(page.getByRole('listitem').nth(2)).toContainText('Patio');

  await use('link', 'Videos');
  await use('link', /layer by layer/);
  await use('link', 'Delete');
  await use('button', 'Delete video');
  await expect(notice).toContainText('Deleted');

  await use('link', 'Articles');
  await use('link', 'Add article');
  await type('textbox', 'Title', 'Curing');
  await type('textbox', 'Text', 'Keep it **damp**.');
  await use('button', 'Preview');
  await use('button', 'Save');
  await expect(notice).toHaveText('Saved Curing.');

  await use('link', 'Remove sample content');
  await use('button', 'Remove sample content');
  await use('link', 'Contacts');
  await type('textbox', 'Support phone', '555-0100');
  await enter();
  await expect(notice).toHaveText('Saved the contacts.');
  await use('button', 'Sign out');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});
