/** A repeatable number from 0 to 1 for a pair of whole numbers. */
export function chance(a: number, b: number): number {
  let bits = Math.imul(a, 0x27d4eb2d) ^ Math.imul(b + 0x3c6ef372, 0x165667b1);
  bits = Math.imul(bits ^ (bits >>> 15), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
}

export const blend = (from: number, to: number, share: number): number => from + (to - from) * share;

/** Eases from 0 to 1, and holds there beyond either end. */
export function ease(share: number): number {
  const held = Math.min(Math.max(share, 0), 1);
  return held * held * (3 - 2 * held);
}

function smoothNoise(x: number, y: number): number {
  const [column, row] = [Math.floor(x), Math.floor(y)];
  const along = (line: number): number => blend(chance(column, line), chance(column + 1, line), ease(x - column));
  return blend(along(row), along(row + 1), ease(y - row)) - 0.5;
}

/** Cloudy noise around 0, with finer detail in each octave. Turning each octave hides the grid. */
export function clouds(x: number, y: number, octaves: number): number {
  const here = smoothNoise(x, y);
  return octaves === 1 ? here : here + clouds(1.6 * x - 1.2 * y + 17, 1.2 * x + 1.6 * y + 5, octaves - 1) / 2;
}
