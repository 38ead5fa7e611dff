import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from './support/app';

for (const width of (process.env.TOUR_WIDTHS ?? '390').split(',').map(Number)) {
  test(`every screen passes axe at ${width} wide`, async ({ app, page }) => {
    test.slow();
    await page.setViewportSize({ width, height: 844 });
    const violations = [];
    async function look(name) {
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      const found = (await new AxeBuilder({ page }).analyze()).violations;
      violations.push(...found.map(({ id, nodes }) => `${name}: ${id}: ${nodes[0].html.slice(0, 200)}`));
      await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
    }
    async function visit(name, ...taps) {
      for (const tap of taps) await app.tap(...[tap].flat());
      await look(name);
    }
    await app.priceJob();
    await look('pricing');
    await app.tap(/^Scope and terms/);
    await app.fill({ 'Notes for the customer': 'Ashlar slate pattern in warm gray.', Deposit: '25' });
    await look('terms');
    await visit('customer', 'Show customer');
    await visit('dialog', 'Exit customer view');
    await visit('preview', 'Leave', 'Email Estimate');
    await visit('order', 'Back', 'Create Product Order');
    await visit('labor', 'Back', ['Labor', 'tab']);
    await visit('mixes', ['Mixes', 'tab']);
    await visit('line', 'Edit Overlay Mix A');
    await visit('custom', 'Done', 'Add custom product');
    await visit('job', 'Close', ['Job', 'tab']);
    await visit('measure', 'Measure');
    await visit('home', 'Close', 'Close estimate');
    await visit('photos', 'Photo Books');
    await visit('videos', 'Back', 'Training Videos');
    await visit('articles', 'Back', 'Articles');
    await visit('article', /\d{4}/);
    await visit('help', 'Back', 'Back', 'Tech Help');
    await visit('archive', 'Back', 'Archive');
    await visit('stocking', ['Stocking Order', 'tab']);
    await visit('settings', ['Settings', 'tab']);
    await visit('profile', /^Profile/);
    expect(violations).toEqual([]);
  });
}
