import { ashlar, courses, herringbone, rubble, type Layout } from './layouts';
import { blend, chance, clouds, ease } from './noise';

export const [PICTURE_WIDTH, PICTURE_HEIGHT] = [1080, 810];

/** The relief of a stone's face, in pixels. */
type Face = (x: number, y: number) => number;

const rock: Face = (x, y) => 22 * Math.abs(clouds(x / 90, y / 55, 5)) + 5 * clouds(x / 22, y / 14, 3);
const clay: Face = (x, y) => 3.5 * clouds(x / 26, y / 22, 4);
const slate: Face = (x, y) => {
  const level = 7 * clouds((x + y / 2) / 260, y / 130, 6);
  return 2.2 * (Math.floor(level) + ease((level - Math.floor(level)) * 5)) + clouds(x / 16, y / 16, 3);
};
const wood: Face = (x, y) =>
  0.9 * Math.sin(y / 2.6 + 34 * clouds(x / 520, y / 95, 2)) + 2.2 * clouds(x / 170, y / 4, 2);

type Pattern = {
  layout: Layout;
  face: Face;
  tones: number[];
  jointTone: number;
  /** In pixels: half a joint's width, an edge's slope, how far stones stand out, and how far edges wander. */
  shape: [joint: number, bevel: number, relief: number, wander: number];
};

export const PATTERNS: Record<string, Pattern> = {
  ledgestone: {
    layout: courses(270, 58, 0.8, 0.55),
    face: rock,
    tones: [0xb9a283, 0x9b8d7c, 0xc4a476, 0x8b7c6c, 0xa8835f, 0xcbbba1],
    jointTone: 0x2e2721,
    shape: [1.5, 7, 22, 7],
  },
  fieldstone: {
    layout: rubble(205, 1.35, 11),
    face: (x, y) => rock(x, y) / 2,
    tones: [0x9c9890, 0xb59c7c, 0x85847f, 0xa58468, 0xc0b49f],
    jointTone: 0x77716a,
    shape: [5, 30, 26, 12],
  },
  brick: {
    layout: courses(216, 74, 0),
    face: clay,
    tones: [0xa9573f, 0x96493a, 0xb86a4b, 0x80463a, 0xb07a5e],
    jointTone: 0xd5ccbc,
    shape: [5.5, 4, 6, 4],
  },
  limestone: {
    layout: courses(350, 170, 0.55, 0.3),
    face: rock,
    tones: [0xdfd2b4, 0xd4c4a2, 0xe6dcc4, 0xd9c39a],
    jointTone: 0xb3a993,
    shape: [5, 16, 14, 4],
  },
  ashlar: {
    layout: ashlar(98),
    face: slate,
    tones: [0x8c949b, 0x7c868e, 0x999d9e, 0x8c8c88],
    jointTone: 0x40454a,
    shape: [2.5, 6, 5, 4],
  },
  flagstone: {
    layout: rubble(250, 1, 2.5),
    face: slate,
    tones: [0xcda578, 0xbd8c62, 0xd6b78e, 0xb38360, 0xbfa584],
    jointTone: 0x66523f,
    shape: [4, 6, 5, 14],
  },
  plank: {
    layout: courses(820, 116, 0.5, 0),
    face: wood,
    tones: [0x9a704b, 0x86603f, 0xa9805a, 0x8f6d50],
    jointTone: 0x33241a,
    shape: [2, 4, 5, 1.5],
  },
  herringbone: {
    layout: herringbone(84),
    face: clay,
    tones: [0xc06f48, 0xb26142, 0xca8158, 0xa55c43],
    jointTone: 0x5c4034,
    shape: [2.5, 6, 5, 3],
  },
};

const channel = (tone: number, index: number): number => (tone >> (16 - 8 * index)) & 255;

function surfaceAt(pattern: Pattern, x: number, y: number): { height: number; color: number[] } {
  const { layout, face, tones, jointTone, shape } = pattern;
  const [joint, bevel, relief, wander] = shape;
  const { stone, inside } = layout(x + wander * clouds(x / 60, y / 60, 4), y + wander * clouds(x / 60 + 40, y / 60, 4));
  // Each stone takes its texture from a different place, so that no vein runs across a joint.
  const [u, v] = [x + 9000 * chance(stone, 1), y + 9000 * chance(stone, 2)];
  const rise = Math.sin((Math.min(Math.max((inside - joint) / bevel, 0), 1) * Math.PI) / 2);
  const grit = clouds(x / 2.2, y / 2.2, 2);
  const texture = face(u, v);

  const toneOf = (seed: number): number => tones[Math.floor(chance(stone, seed) * tones.length)] ?? 0;
  const stain = 0.6 * ease(0.4 + 1.6 * clouds(u / 150, v / 90, 4));
  const mottle = 0.94 + 0.14 * chance(stone, 6) + 0.16 * clouds(u / 70, v / 45, 5) + 0.07 * grit;
  const antiquing = 0.84 + 0.16 * ease((inside - joint) / 26 + clouds(u / 30, v / 30, 2));
  const color = [0, 1, 2].map((index) => {
    const onStone = blend(channel(toneOf(4), index), channel(toneOf(5), index), stain) * mottle * antiquing;
    return blend(channel(jointTone, index) * (1 + 0.2 * grit), onStone, ease((inside - joint) / 2));
  });
  return { height: rise * (relief * (0.6 + 0.8 * chance(stone, 3)) + texture) + 0.35 * grit, color };
}

const SHADOW_STEPS = [2, 4, 7, 11, 16];

/** Raw RGB pixels of a pattern in relief, lit from the upper left. */
export function drawPattern(pattern: Pattern): Uint8ClampedArray {
  const heights = new Float32Array(PICTURE_WIDTH * PICTURE_HEIGHT);
  const pixels = new Uint8ClampedArray(heights.length * 3);
  const heightAt = (x: number, y: number): number => heights[Math.max(y, 0) * PICTURE_WIDTH + Math.max(x, 0)] ?? 0;

  // Light comes from pixels that are already drawn, so one pass is enough.
  for (let y = 0; y < PICTURE_HEIGHT; y += 1) {
    for (let x = 0; x < PICTURE_WIDTH; x += 1) {
      const { height, color } = surfaceAt(pattern, x + 30, y + 20);
      heights[y * PICTURE_WIDTH + x] = height;
      const [slopeX, slopeY] = [height - heightAt(x - 1, y), height - heightAt(x, y - 1)];
      const facing = (0.4 * slopeX + 0.6 * slopeY + 0.7) / Math.hypot(slopeX, slopeY, 1);
      const blocked = Math.max(...SHADOW_STEPS.map((step) => (heightAt(x - (step >> 1), y - step) - height) / step));
      const sun = Math.max(facing, 0) * (1 - 0.75 * ease((blocked - 0.5) / 1.1));
      const light = (0.46 + 0.85 * sun) * (1.05 - (0.07 * x) / PICTURE_WIDTH - (0.07 * y) / PICTURE_HEIGHT);
      pixels.set(
        color.map((value) => value * light),
        (y * PICTURE_WIDTH + x) * 3,
      );
    }
  }
  return pixels;
}
