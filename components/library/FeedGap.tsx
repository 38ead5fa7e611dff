import type { ReactElement } from 'react';
import type { FeedName } from '@/domain/catalog/feeds';
import { refreshFeed, useCatalog } from '@/stores/catalog';
import { Button } from '../common/Button';
import { PlaceholderCards, Vacant } from '../common/Vacant';

/** What stands in for an empty list from the catalog server. */
export function FeedGap({ feed }: { feed: FeedName }): ReactElement {
  const reach = useCatalog((feeds) => feeds[feed].reach);
  if (reach === 'unknown') return <PlaceholderCards />;
  if (reach === 'online')
    return <Vacant icon="albums-outline" title="Nothing here yet" detail="The supplier has not added any." />;
  return (
    <Vacant icon="cloud-offline-outline" title="Needs connection" detail="This comes from the supplier’s server.">
      <Button label="Try again" icon="refresh" onPress={() => refreshFeed(feed)} />
    </Vacant>
  );
}
