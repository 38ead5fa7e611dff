import { use, useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Profile } from '@/domain/profile';
import type { Reading } from '@/domain/reading';
import { adoptProfile, restoreBackup, saveBackup, type Restored } from '@/hooks/backupActions';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { RevealContext } from '../common/revealContext';
import { Row } from '../common/Row';

/** Scrolls itself into view, since on a phone it starts below the screen's edge. */
function RestoreOutcome({ restored }: { restored: Reading<Restored> }): ReactElement {
  const [adopted, setAdopted] = useState<Profile>();
  const reveal = use(RevealContext);
  const place = useRef<View>(null);
  useEffect(() => reveal(place.current), [reveal, restored]);
  const other = restored.value?.passedOver;
  return (
    <View ref={place} collapsable={false} className="gap-3">
      <Notice
        tone={restored.problem ? 'red' : 'green'}
        title={restored.problem ? 'Couldn’t restore' : 'Backup restored'}
        detail={restored.problem ?? restored.value.summary}
      />
      {other && other !== adopted && (
        <Notice
          tone="amber"
          title="This device’s profile is newer, so it was kept"
          detail="The backup has other details or another disclaimer."
        >
          <Button
            label="Use the backup’s profile"
            kind="outline"
            compact
            onPress={() => adoptProfile(other).then(() => setAdopted(other))}
          />
        </Notice>
      )}
    </View>
  );
}

export function BackupCard(): ReactElement {
  const [restored, setRestored] = useState<Reading<Restored>>();
  return (
    <Card>
      <Row
        icon="save-outline"
        title="Backup"
        detail="Your work is only on this device. The file holds your costs, so keep it to yourself."
      />
      <Button label="Save a backup" kind="secondary" onPress={saveBackup} />
      <Button label="Restore a backup" kind="outline" onPress={() => restoreBackup().then(setRestored)} />
      {restored && <RestoreOutcome restored={restored} />}
    </Card>
  );
}
