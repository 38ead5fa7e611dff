import { localDay } from '../dates';
import type { EmailEntry, Estimate, EstimateStatus } from './schema';

export const STATUS_BADGES = {
  draft: { label: 'Draft', tone: 'plain' },
  sent: { label: 'Sent', tone: 'accent' },
  approved: { label: 'Approved', tone: 'green' },
  declined: { label: 'Declined', tone: 'red' },
} as const satisfies Record<EstimateStatus, { label: string; tone: string }>;

export function isReadOnly({ status }: Estimate): boolean {
  return status === 'approved' || status === 'declined';
}

export function withStatus(estimate: Estimate, status: EstimateStatus, now: Date): Estimate {
  return { ...estimate, status, issuedOn: status === 'draft' ? null : (estimate.issuedOn ?? localDay(now)) };
}

/** Logs an email. Only the customer estimate changes the status, and only a draft's. */
export function withEmail(estimate: Estimate, entry: EmailEntry): Estimate {
  const logged = { ...estimate, emails: [...estimate.emails, entry] };
  const issued = entry.type === 'estimate' && estimate.status === 'draft';
  return issued ? withStatus(logged, 'sent', new Date(entry.at)) : logged;
}

/** Takes an email back, and with it the change of status that it made to `before`. */
export function withoutEmail(estimate: Estimate, entryId: string, before: Estimate): Estimate {
  const emails = estimate.emails.filter((entry) => entry.id !== entryId);
  const madeSent = before.status === 'draft' && estimate.status === 'sent';
  return madeSent ? { ...estimate, emails, status: 'draft', issuedOn: null } : { ...estimate, emails };
}
