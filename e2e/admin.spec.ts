import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { catalogOf, PIXEL } from '../server/fixtures/staff';
import { startServer, type RunningServer } from './support/server';

const test = base.extend<{ server: RunningServer }>({
  // Playwright reads a fixture's needs from this pattern.
  // eslint-disable-next-line no-empty-pattern
  server: async ({}, use) => {
    const server = await startServer();
    await use(server);
    await server.stop();
  },
});

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

async function signIn(page: Page, { url, password }: RunningServer) {
  await page.goto(`${url}/admin`);
  await page.getByLabel('Password').fill(password);
  await press(page, 'Sign in');
  await expect(page.getByRole('heading', { name: 'Products' })).toBeVisible();
}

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

/** Each page, and the button that leads to a further state of it. */
const PAGES = [
  ...[
    'sign-in',
    'products',
    'products?q=nothing',
    'products/ov-101',
    'photos',
    'photos/brick',
    'photos/brick/delete',
  ].map((path) => [path]),
  ...['videos', 'videos/wall-layers', 'articles', 'contacts', 'sample', 'missing'].map((path) => [path]),
  ...['products', 'photos', 'videos', 'articles'].map((section) => [`${section}/new`, 'Save']),
  ['articles/ar-104', 'Preview'],
];

test('every page passes axe and fits 320 wide', async ({ page, server }) => {
  test.slow();
  await page.setViewportSize({ width: 320, height: 640 });
  await signIn(page, server);
  for (const [path, button] of PAGES) {
    await page.goto(`${server.url}/admin/${path}`);
    if (button) await Promise.all([page.waitForEvent('load'), press(page, button)]);
    expect.soft((await new AxeBuilder({ page }).analyze()).violations, path).toEqual([]);
    const clipped = await page.$$eval('body *', (parts) =>
      parts.filter((part) => part.getBoundingClientRect().right > 320.5).map((part) => part.outerHTML),
    );
    expect.soft(clipped, path).toEqual([]);
  }
});
