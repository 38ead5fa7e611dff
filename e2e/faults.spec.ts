import { expect } from '@playwright/test';
import { contractorAt, test } from './support/app';

test('a full device says so, keeps the work on screen, and saves it on Retry', async ({ app, page }) => {
  await app.priceJob();
  await page.evaluate(() => {
    window.realWrite = Storage.prototype.setItem;
    Storage.prototype.setItem = () => {
      throw new DOMException('full', 'QuotaExceededError');
    };
  });
  await app.fill({ 'Price per sq ft': '7' });
  await app.sees('Couldn’t save');
  await app.figures({ bid: '$3,500.00' });
  await page.evaluate(() => void (Storage.prototype.setItem = window.realWrite));
  await app.tap('Retry');
  await expect(app.control('Retry')).toBeHidden();
  await page.reload();
  await app.figures({ bid: '$3,500.00' });
});

test('typing a price writes only its own estimate, and changes only the figures', async ({ app, page }) => {
  await app.priceJob();
  await page.evaluate(() => {
    const write = Storage.prototype.setItem;
    Object.assign(window, { keys: new Set(), texts: [] });
    Storage.prototype.setItem = function (key, text) {
      window.keys.add(key);
      write.call(this, key, text);
    };
    const note = (change) => window.texts.push(change.target.textContent);
    new MutationObserver((changes) => changes.forEach(note)).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
  });
  await app.fill({ 'Price per sq ft': '6.10' });
  await expect.poll(() => page.evaluate(() => [...window.keys])).toEqual([expect.stringMatching(/^estimate\//)]);
  expect(new Set(await page.evaluate(() => window.texts))).toEqual(new Set(['$3,050.00', '$730.00', '23.9%', '31.5%']));
});

test('a double tap on Email Estimate does not also send it', async ({ app, page }) => {
  await app.priceJob();
  await app.control('Email Estimate').dblclick({ delay: 80 });
  await expect(app.field('To')).toBeVisible();
  await page.goBack();
  await app.figures({ bid: '$3,000.00' });
  await app.sees('Nothing has been emailed yet');
});

test('a first run with no catalog still prices a job from a custom product', async ({ page, server }) => {
  const app = contractorAt(page);
  await page.route('**/catalog/*', (route) => route.fulfill({ contentType: 'text/html', body: '<p>Sign in to Wi-Fi' }));
  await page.goto(server.url);
  await app.saveProfile();
  await app.startJob();
  await app.tap('Next: Mixes');
  await app.sees('Connect once to load products');
  await app.tap('Add custom product');
  await app.fill({ 'Product name': 'Yard mix', Unit: 'bag', Coverage: '50', 'Unit price': '40' });
  await app.tap('Close');
  await app.tap('Add custom product');
  await app.tap('Save product');
  await app.figures({ material: '$440.00' });
});

test('the core job can be done by keyboard', async ({ app, page }) => {
  async function enter(...texts) {
    for (const text of texts) {
      await page.keyboard.type(text);
      await page.keyboard.press('Enter');
    }
  }
  await app.control('New Estimate').press('Enter');
  await app.field('Customer name').focus();
  await enter('John Smith', '12 Elm St', '', '', '', '500');
  await app.control(/^Overlay Mix A,/, 'checkbox').press('Space');
  await app.control('2 coats', 'radio').press('Space');
  await app.control('Next: Labor').press('Enter');
  await app.control('Next: Pricing').press('Enter');
  await expect(app.field('Crew size')).toBeFocused();
  await enter('3', '8', '2', '30', '');
  await app.field('Price per sq ft').pressSequentially('6');
  await app.figures({ margin: '22.7%' });
});
