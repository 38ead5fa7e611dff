import { chance } from './noise';

/** Which stone a point is on, and how far inside that stone's edge. */
type Spot = { stone: number; inside: number };
export type Layout = (x: number, y: number) => Spot;

function inBox(stone: number, [x, y]: [number, number], [width, height]: [number, number]): Spot {
  return { stone, inside: Math.min(x, width - x, y, height - y) };
}

/** Cuts a line into pieces of about `size`, and gives the piece's number, the way into it and its length. */
function piece(at: number, size: number, unevenness: number, seed: number): [number, number, number] {
  const cut = (index: number): number => (index + (chance(index, seed) - 0.5) * unevenness) * size;
  let index = Math.floor(at / size) + 1;
  while (cut(index) > at) index -= 1;
  return [index, at - cut(index), cut(index + 1) - cut(index)];
}

/** Rows of stones. With no unevenness it is a running bond. */
export function courses(length: number, height: number, unevenness: number, rowUnevenness = unevenness): Layout {
  return (x, y) => {
    const [row, down, tall] = piece(y, height, rowUnevenness, 3);
    const [column, across, long] = piece(x + (row / 2 + chance(row, 9) * unevenness) * length, length, unevenness, row);
    return inBox(row * 131 + column, [across, down], [long, tall]);
  };
}

/** Irregular polygons: each point belongs to the nearest of some scattered centres. */
export function rubble(size: number, squash: number, rounding: number): Layout {
  return (x, flatY) => {
    const y = flatY * squash;
    const centres = Array.from({ length: 25 }, (_, index) => {
      const [column, row] = [Math.floor(x / size) + (index % 5) - 2, Math.floor(y / size) + Math.floor(index / 5) - 2];
      const [dx, dy] = [(column + chance(column, row)) * size - x, (row + chance(row + 50, column)) * size - y];
      return { stone: row * 131 + column, dx, dy, squared: dx * dx + dy * dy };
    });
    const own = centres.reduce((a, b) => (b.squared < a.squared ? b : a));
    const toEdges = centres
      .filter((other) => other !== own)
      .map(({ dx, dy, squared }) => (squared - own.squared) / (2 * Math.hypot(dx - own.dx, dy - own.dy)));
    // A soft minimum of the distances wears the corners round.
    const inside = -rounding * Math.log(toEdges.reduce((sum, distance) => sum + Math.exp(-distance / rounding), 0));
    return { stone: own.stone, inside };
  };
}

/** A repeating mat of squares and rectangles, one letter a stone. */
const ASHLAR_MAT = ['aaabbc', 'aaabbc', 'deeffc', 'deeffg', 'hhiiig', 'hhiiij'];

export function ashlar(cell: number): Layout {
  const size = cell * ASHLAR_MAT.length;
  return (x, y) => {
    const matColumn = Math.floor(x / size);
    const shifted = y + matColumn * cell * 3;
    const matRow = Math.floor(shifted / size);
    const [across, down] = [x - matColumn * size, shifted - matRow * size];
    const row = ASHLAR_MAT[Math.floor(down / cell)] ?? '';
    const letter = row.charAt(Math.floor(across / cell));
    const rows = ASHLAR_MAT.map((line) => line.includes(letter));
    const [left, top] = [row.indexOf(letter), rows.indexOf(true)];
    return inBox(
      matRow * 1709 + matColumn * 131 + letter.charCodeAt(0),
      [across - left * cell, down - top * cell],
      [(row.lastIndexOf(letter) + 1 - left) * cell, (rows.lastIndexOf(true) + 1 - top) * cell],
    );
  };
}

export function herringbone(width: number): Layout {
  return (x, y) => {
    const [u, v] = [(x + y) * Math.SQRT1_2, (y - x) * Math.SQRT1_2];
    const [column, row] = [Math.floor(u / width), Math.floor(v / width)];
    const phase = (column - row) & 3;
    const [left, top] = [column - Number(phase === 1), row - Number(phase === 2)];
    const size: [number, number] = phase < 2 ? [2 * width, width] : [width, 2 * width];
    return inBox(top * 131 + left, [u - left * width, v - top * width], size);
  };
}
