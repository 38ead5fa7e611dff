import { anEstimate, NOW, PROFILE } from '@/tests/fixtures';
import { backupText, readBackup, restorePlan, type Holdings } from './backup';
import { newOrder, orderForJob } from './order';

const HELD: Holdings = {
  profile: PROFILE,
  ledger: { 2027: 4 },
  estimates: [anEstimate({ days: 'half typed' })],
  orders: [orderForJob(newOrder({ id: 'order', now: NOW }), anEstimate())],
  customProducts: [],
  helpRequests: [],
};
const TEXT = backupText(HELD, NOW);

test('a backup reads back as it was', () => {
  expect(readBackup(TEXT).value).toEqual(HELD);
});

test.each([
  ['other text', 'hello', 'not a backup'],
  ['other JSON', '{"version":1}', 'not a backup'],
  ['a cut file', TEXT.slice(0, -20), 'cut short'],
  ['a newer version', TEXT.replace('"version":1', '"version":2'), 'newer version'],
  ['one bad record', TEXT.replace('"draft"', '"lost"'), 'estimates.0.status'],
])('refuses %s', (_, text, cause) => {
  expect(readBackup(text).problem).toMatch(cause);
});

test('a restore takes a record only when it is newer', () => {
  const newer = anEstimate({ updatedAt: '2028-01-01T00:00:00.000Z' });
  expect(restorePlan(HELD, { ...HELD, estimates: [newer] }).estimates).toEqual([newer]);
  expect(restorePlan({ ...HELD, estimates: [newer] }, HELD)).toMatchObject({
    estimates: [],
    orders: [],
    profile: undefined,
  });
});

test('a restore keeps both estimates when their numbers clash, and never lowers the ledger', () => {
  const plan = restorePlan(HELD, { ...HELD, ledger: { 2027: 1 }, estimates: [anEstimate({ id: 'other' })] });
  expect(plan).toMatchObject({ renumbered: ['2027-001 (2)'], ledger: { 2027: 4 } });
});
