import { backupSizeProblem, backupText, readBackup } from '@/domain/backup';
import { localDay } from '@/domain/dates';
import { accepted, refused, type Reading } from '@/domain/reading';
import { showCount } from '@/domain/units';
import { pickFile, shareText } from '@/services/device/files';
import { tellFailed } from '@/services/device/toast';
import { currentHoldings, restoreHoldings } from '@/stores/backup';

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

/** Answers what was restored, or why not. Undefined when no file was chosen. */
export async function restoreBackup(): Promise<Reading<string> | undefined> {
  const unchanged = (cause: string): Reading<string> => refused(`${cause} Nothing was changed.`);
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
  return restoreHoldings(backup.value).then(
    (written) => accepted(summaryOf(written)),
    () => refused('Storage is full or failing, so only part came back. Make room, then restore the same file again.'),
  );
}
