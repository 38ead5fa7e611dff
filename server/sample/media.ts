import type { PhotoBook, VideoBook } from '../../domain/catalog/schemas';
import type { media } from '../db/tables';
import { SAMPLE_MEDIA_PATH } from '../public/media';

/** Each id is also the name of a file in media/, which draw/run.ts makes. */
const PICTURES: [id: string, book: PhotoBook, title: string, subject: string][] = [
  ['ledgestone', 'verticalPhotos', 'Stacked ledgestone', 'thin, dry-stacked courses carved into a wall mix'],
  ['fieldstone', 'verticalPhotos', 'Fieldstone', 'rounded stones with deep joints, each stained on its own'],
  ['brick', 'verticalPhotos', 'Weathered brick', 'a running bond cut through to a pale scratch coat'],
  ['limestone', 'verticalPhotos', 'Limestone block', 'large, rock-faced blocks with tooled joints'],
  ['ashlar', 'horizontalPhotos', 'Ashlar slate', 'squares and rectangles stamped in gray with a dark release'],
  ['flagstone', 'horizontalPhotos', 'Random flagstone', 'irregular slabs in buff and rust tones'],
  ['plank', 'horizontalPhotos', 'Wood plank', 'stamped boards with an antiqued grain'],
  ['herringbone', 'horizontalPhotos', 'Herringbone brick', 'pavers stamped on the diagonal in terra cotta'],
];

const CLIPS: [id: string, book: VideoBook, title: string][] = [
  ['wall-layers', 'verticalVideo', 'A vertical overlay, layer by layer'],
  ['slab-layers', 'horizontalVideo', 'A stamped overlay, layer by layer'],
  ['deck-layers', 'woodDeckVideo', 'Over a wood deck, layer by layer'],
];

export const CLIP_SECONDS = 20;

export const SAMPLE_MEDIA: (typeof media.$inferInsert)[] = [
  ...PICTURES.map(([id, book, title, subject]) => ({
    id,
    book,
    title,
    caption: `Illustration: ${subject}.`,
    url: `${SAMPLE_MEDIA_PATH}${id}.jpg`,
  })),
  ...CLIPS.map(([id, book, title]) => ({
    id,
    book,
    title,
    caption: 'A sample animation, with captions and no sound.',
    url: `${SAMPLE_MEDIA_PATH}${id}.mp4`,
    durationSeconds: CLIP_SECONDS,
  })),
].map((item, index) => ({ ...item, sort: index + 1 }));
