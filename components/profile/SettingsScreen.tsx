import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { Reading } from '@/domain/reading';
import { showCount } from '@/domain/units';
import { restoreBackup, saveBackup } from '@/hooks/backupActions';
import { useCatalogNote } from '@/hooks/useOffered';
import { refreshCatalog } from '@/stores/catalog';
import { customProducts, savedProfile } from '@/stores/records';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { Page } from '../common/Page';
import { PageHeader } from '../common/PageHeader';
import { LinkCard, Row } from '../common/Row';
import { Txt } from '../common/Txt';

export function SettingsScreen(): ReactElement {
  const company = savedProfile.useStore(({ value }) => value?.companyName);
  const customCount = customProducts.useStore(({ items }) => items.length);
  const note = useCatalogNote();
  const [restored, setRestored] = useState<Reading<string>>();
  return (
    <Page header={<PageHeader topLevel title="Settings" />}>
      <LinkCard
        icon="business-outline"
        title="Profile"
        detail={company ?? 'Needed before you can email'}
        onPress={() => router.push('/profile')}
      />
      <LinkCard
        icon="pricetag-outline"
        title="Custom products"
        detail={showCount(customCount, 'product')}
        onPress={() => router.push('/custom-products')}
      />
      <Card>
        <Row icon="cloud-download-outline" title={note?.title ?? 'Loading the catalog'} detail={note?.detail} />
        <Button label="Refresh catalog" kind="secondary" icon="refresh" onPress={refreshCatalog} />
      </Card>
      <Card>
        <Row
          icon="save-outline"
          title="Backup"
          detail="Your work is only on this device. The file holds your costs, so keep it to yourself."
        />
        <Button label="Save a backup" kind="secondary" onPress={saveBackup} />
        <Button label="Restore a backup" kind="outline" onPress={() => restoreBackup().then(setRestored)} />
        {restored && (
          <Notice
            tone={restored.problem ? 'red' : 'green'}
            title={restored.problem ? 'Couldn’t restore' : 'Backup restored'}
            detail={restored.problem ?? restored.value}
          />
        )}
      </Card>
      <Txt look="detail" ink="muted" className="text-center">{`Version ${Constants.expoConfig?.version}`}</Txt>
    </Page>
  );
}
