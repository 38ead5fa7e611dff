import { anEstimate } from '@/tests/fixtures';
import { searchArchive } from './archive';

const ARCHIVE = [
  anEstimate({ id: 'smith' }),
  anEstimate({
    id: 'munoz',
    jobNumber: '2027-002',
    customerName: 'Inés Muñoz',
    customerAddress: '9 Oak Ave',
    status: 'sent',
  }),
  anEstimate({ id: 'oneil', jobNumber: '2027-003', customerName: 'Pat O’Neil', customerAddress: '3 Birch Ct (rear)' }),
];

test.each([
  ['elm smith', ['smith']],
  ['MUNOZ', ['munoz']],
  ["o'neil", ['oneil']],
  ['irch', ['oneil']],
  ['-002', ['munoz']],
  ['(', ['oneil']],
  ['.*', []],
  ['smith oak', []],
  ['', ['smith', 'munoz', 'oneil']],
])('"%s" finds %j', (query, ids) => {
  expect(searchArchive(ARCHIVE, query).map(({ id }) => id)).toEqual(ids);
});

test('a status narrows the search', () => {
  expect(searchArchive(ARCHIVE, '2027', 'sent')).toEqual([ARCHIVE[1]]);
});
