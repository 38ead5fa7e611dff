import isEqual from 'lodash/isEqual';
import { backupSizeProblem, backupText, readBackup, type Holdings } from '@/domain/backup';
import { localDay } from '@/domain/dates';
import type { Profile } from '@/domain/profile';
import { accepted, refused, type Reading } from '@/domain/reading';
import { showCount } from '@/domain/units';
import { pickFile, shareText } from '@/services/device/files';
import { tellFailed } from '@/services/device/toast';
import { currentHoldings, restoreHoldings } from '@/stores/backup';
import { savedProfile } from '@/stores/records';

export function saveBackup(): Promise<void> {
  const now = new Date();
  const name = `overlay-estimator-backup-${localDay(now)}.json`;
  return shareText(name, 'application/json', backupText(currentHoldings(), now)).catch(() =>
    tellFailed('Couldn’t save the backup file. Try again.'),
  );
}

function summaryOf(written: Awaited<ReturnType<typeof restoreHoldings>>): string {
  const counts = [
    showCount(written.estimates.length, 'estimate'),
    showCount(written.orders.length, 'order'),
    showCount(written.customProducts.length, 'custom product'),
    ...(written.profile ? ['your profile'] : []),
  ];
  const renumbered = `Renumbered, since the number was in use: ${written.renumbered.join(', ')}.`;
  return `Added or updated: ${counts.join(', ')}. ${written.renumbered.length > 0 ? renumbered : 'Nothing was removed.'}`;
}

export type Restored = {
  summary: string;
  /** The backup's profile, when the device has a different and newer one, which was kept. */
  passedOver?: Profile;
};

export function adoptProfile(profile: Profile): Promise<boolean> {
  return savedProfile.put({ ...profile, updatedAt: new Date().toISOString() });
}

function passedOver({ profile }: Holdings): Profile | undefined {
  return profile && !isEqual({ ...profile, updatedAt: '' }, { ...savedProfile.get(), updatedAt: '' })
    ? profile
    : undefined;
}

/** Answers what was restored, or why not. Undefined when no file was chosen. */
export async function restoreBackup(): Promise<Reading<Restored> | undefined> {
  const unchanged = (cause: string): Reading<Restored> => refused(`${cause} Nothing was changed.`);
  let backup;
  try {
    const file = await pickFile();
    if (!file) return undefined;
    const tooLarge = backupSizeProblem(file.size);
    if (tooLarge) return unchanged(tooLarge);
    backup = readBackup(await file.text());
  } catch {
    return unchanged('The file couldn’t be opened.');
  }
  if (!backup.value) return unchanged(backup.problem);
  const holdings = backup.value;
  return restoreHoldings(holdings).then(
    (written) => accepted({ summary: summaryOf(written), passedOver: passedOver(holdings) }),
    () => refused('Storage is full or failing, so only part came back. Make room, then restore the same file again.'),
  );
}
