import { showDay } from '../dates';
import { JOB_TYPE_LABELS, type Estimate } from '../estimate/schema';
import { showQuantity, takeoffOf, type TakeoffLine } from '../estimate/takeoff';
import type { ProfileForm } from '../profile';
import { showArea, showCount } from '../units';
import { contractorParty, type MailDocument } from './model';

function applicationOf({ line, coverage }: TakeoffLine): string | undefined {
  if (line.basis === 'bags') return 'One for each bag of overlay';
  return coverage && `${showCount(line.coats, 'coat')} at ${showArea(coverage)} per ${line.product.unit}`;
}

/** Quantities and no prices, since it may be passed to a crew or a supplier. */
export function materialListDocument(estimate: Estimate, profile: ProfileForm): MailDocument {
  const { jobNumber } = estimate;
  const customerName = estimate.customerName.trim();
  const { area, lines } = takeoffOf(estimate);
  return {
    subject: `Material list for job ${jobNumber}, ${customerName}`,
    fileStem: `Material list ${jobNumber}`,
    sender: profile.companyName,
    title: 'Material list',
    facts: [
      { label: 'Job number', value: jobNumber },
      { label: 'Date', value: showDay(estimate.day) },
      { label: 'Area', value: area ? showArea(area) : '—' },
    ],
    parties: [
      {
        heading: 'Job',
        name: customerName,
        details: [estimate.customerAddress.trim(), JOB_TYPE_LABELS[estimate.jobType]],
      },
      contractorParty(profile),
    ],
    blocks: [
      {
        kind: 'table',
        heading: 'Materials',
        valueHeading: 'Quantity',
        rows: lines.map((worked) => ({
          name: worked.line.product.name,
          detail: applicationOf(worked),
          value: showQuantity(worked),
        })),
      },
      {
        kind: 'prose',
        look: 'finePrint',
        heading: 'Note',
        text: 'Quantities worked from the area include 10% for waste and are rounded up to whole units.',
      },
    ],
    signatures: [],
  };
}
