import { anEstimate, NOW } from '@/tests/fixtures';
import { jobNumberProblem, suggestJobNumber } from './jobNumber';

test.each([
  ['the first of a year', { 2026: 40 }, [], '2027-001'],
  ['past a typed one', {}, ['2027-002', '2027-041', '12/B'], '2027-042'],
  ['past a deleted one', { 2027: 7 }, ['2027-003'], '2027-008'],
  ['after 999', { 2027: 999 }, [], '2027-1000'],
])('suggests %s', (_, ledger, used, expected) => {
  expect(
    suggestJobNumber(
      NOW,
      ledger,
      used.map((jobNumber) => ({ id: jobNumber, jobNumber })),
    ),
  ).toBe(expected);
});

test('late on 31 December is still the old year', () => {
  expect(suggestJobNumber(new Date(2027, 11, 31, 23, 30), {}, [])).toBe('2027-001');
});

test('a duplicate is found whatever its case and spacing', () => {
  expect(jobNumberProblem(anEstimate({ jobNumberText: ' 12/b ' }), [{ id: 'other', jobNumber: '12/B' }])).toBe(
    'Job number 12/b is already used',
  );
});
