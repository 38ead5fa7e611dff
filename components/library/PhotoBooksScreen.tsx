import { Image } from 'expo-image';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useState, type ReactElement } from 'react';
import { FlatList, View, useWindowDimensions } from 'react-native';
import { PHOTO_BOOKS, type MediaItem } from '@/domain/catalog/schemas';
import { catalogLink } from '@/hooks/libraryLinks';
import { useCatalog } from '@/stores/catalog';
import { IconButton } from '../common/Button';
import { CARD_FRAME } from '../common/Card';
import { Overlay } from '../common/Overlay';
import { PageFrame } from '../common/Page';
import { PageList } from '../common/PageList';
import { Tap } from '../common/Tap';
import { Txt } from '../common/Txt';
import { FeedGap } from './FeedGap';
import { useShelf } from './useShelf';

function Photo({ item, fit }: { item: MediaItem; fit: 'cover' | 'contain' }): ReactElement {
  const uri = catalogLink(item.imageUrl);
  const reach = useCatalog((feeds) => feeds.media.reach);
  // A photo that failed is tried again when the connection changes.
  const [failedWhile, setFailedWhile] = useState<string>();
  if (uri && failedWhile !== reach)
    return (
      <Image
        source={{ uri }}
        accessibilityLabel={`Photo: ${item.title}`}
        contentFit={fit}
        style={{ flex: 1 }}
        onError={() => setFailedWhile(reach)}
      />
    );
  return (
    <View className="flex-1 items-center justify-center bg-inset">
      <Txt look="field" ink="slate">
        Needs connection
      </Txt>
    </View>
  );
}

function PhotoViewer({
  items,
  first,
  onClose,
}: {
  items: MediaItem[];
  first: number;
  onClose: () => void;
}): ReactElement {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const page = (item: MediaItem, index: number): ReactElement => (
    <View style={{ width, height, paddingTop: top + 64, paddingBottom: bottom }}>
      <Photo item={item} fit="contain" />
      <View className="gap-1 p-5">
        <Txt look="title" ink="card">
          {item.title}
        </Txt>
        <Txt look="note" ink="tint">{`${item.caption}\n${index + 1} of ${items.length}`}</Txt>
      </View>
    </View>
  );
  return (
    <Overlay label="Photos" onDismiss={onClose}>
      <View className="flex-1 bg-title">
        <FlatList
          horizontal
          pagingEnabled
          tabIndex={0}
          data={items}
          initialScrollIndex={first}
          getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
          renderItem={({ item, index }) => page(item, index)}
        />
        <View className="absolute right-4" style={{ top: top + 12 }}>
          <IconButton label="Close" icon="close" onPress={onClose} />
        </View>
      </View>
    </Overlay>
  );
}

export function PhotoBooksScreen(): ReactElement {
  const { header, items } = useShelf('Photo Books', PHOTO_BOOKS);
  const [viewing, setViewing] = useState<number>();
  const draw = (item: MediaItem): ReactElement => (
    <Tap
      aria-label={item.title}
      onPress={() => setViewing(items.indexOf(item))}
      className={`overflow-hidden ${CARD_FRAME}`}
    >
      <View className="aspect-video">
        <Photo item={item} fit="cover" />
      </View>
      <Txt look="option" className="p-3">
        {item.title}
      </Txt>
    </Tap>
  );
  return (
    <PageFrame header={header}>
      <PageList items={items} draw={draw} whenEmpty={<FeedGap feed="media" />} />
      {viewing !== undefined && <PhotoViewer items={items} first={viewing} onClose={() => setViewing(undefined)} />}
    </PageFrame>
  );
}
