import { palette } from '../../../constants/tokens';
import { CLIP_SECONDS } from '../media';
import { ease } from './noise';

const SIZE = 720;

type Layer = {
  name: string;
  caption: [string, string];
  thickness: number;
  color: string;
  finish?: 'lath' | 'scratched' | 'boards' | 'pattern' | 'gloss';
};
type Clip = { title: string; picture: string; upright?: boolean; layers: Layer[] };

const sealer: Layer = {
  name: 'Seal',
  caption: ['Let it cure and dry, then apply', 'thin coats of sealer.'],
  thickness: 3,
  color: '#BFDDF5',
  finish: 'gloss',
};

export const CLIPS: Record<string, Clip> = {
  'wall-layers': {
    title: 'Vertical overlay',
    picture: 'ledgestone',
    upright: true,
    layers: [
      {
        name: 'Prepare the wall',
        caption: ['Start with a sound, clean wall. Framed', 'walls need a moisture barrier.'],
        thickness: 34,
        color: '#B4B9BF',
      },
      {
        name: 'Fasten the lath',
        caption: ['Use metal lath wherever the mix', 'cannot bond to the wall itself.'],
        thickness: 3,
        color: '#8E98A4',
        finish: 'lath',
      },
      {
        name: 'Scratch coat',
        caption: ['Cover the lath, then rake level', 'grooves for the next coat to grip.'],
        thickness: 10,
        color: '#A39E94',
        finish: 'scratched',
      },
      {
        name: 'Carve and color',
        caption: ['Build up the mix, carve it as it', 'firms, and stain it once cured.'],
        thickness: 20,
        color: '#B09A7C',
        finish: 'pattern',
      },
      sealer,
    ],
  },
  'slab-layers': {
    title: 'Stamped overlay',
    picture: 'flagstone',
    layers: [
      {
        name: 'Prepare the slab',
        caption: ['Grind off old coatings, repair', 'cracks and remove all dust.'],
        thickness: 46,
        color: '#B4B9BF',
      },
      {
        name: 'Prime',
        caption: ['Roll on an even coat of bonding', 'primer, with no puddles.'],
        thickness: 3,
        color: '#9CC0E4',
      },
      {
        name: 'Place the overlay',
        caption: ['Spread it with a gauge rake, about', '1/4 in thick, and smooth it.'],
        thickness: 14,
        color: '#CDAE88',
      },
      {
        name: 'Stamp and color',
        caption: ['Apply release, press in the mats,', 'then antique the texture.'],
        thickness: 3,
        color: '#B8936A',
        finish: 'pattern',
      },
      sealer,
    ],
  },
  'deck-layers': {
    title: 'Overlay over a wood deck',
    picture: 'ashlar',
    layers: [
      {
        name: 'Check the deck',
        caption: ['The plywood must be stiff, dry,', 'flashed and sloped to drain.'],
        thickness: 26,
        color: '#D2AE7A',
        finish: 'boards',
      },
      {
        name: 'Membrane and lath',
        caption: ['Waterproof as the system directs,', 'and staple the lath down flat.'],
        thickness: 4,
        color: '#6F7B89',
        finish: 'lath',
      },
      {
        name: 'Base coat',
        caption: ['Trowel it in until no lath shows,', 'and let it dry.'],
        thickness: 11,
        color: '#B9B5AC',
      },
      {
        name: 'Finish coat',
        caption: ['Apply the overlay, then add', 'texture and color.'],
        thickness: 11,
        color: '#8C949B',
        finish: 'pattern',
      },
      sealer,
    ],
  },
};

type Point = [number, number];
const [LENGTH, BREADTH, CUTAWAY] = [400, 260, 42];

/** Places a point on the page: along the surface, across it, and out from it. */
function onCanvas(upright: boolean | undefined, along: number, across: number, out: number): Point {
  return upright
    ? [215 + 0.94 * along - 0.8 * out, 108 + 0.2 * along + across + 0.36 * out]
    : [288 + 0.9 * along - 0.82 * across, 222 + 0.34 * along + 0.44 * across - out];
}

function layerSvg({ upright }: Clip, layer: Layer, index: number, base: number): string {
  const at = (along: number, across: number, out: number): Point => onCanvas(upright, along, across, out);
  // Each layer stops short of the one below, as in a cutaway drawing.
  const [end, top] = [LENGTH - Math.min(index, 3) * CUTAWAY, base + layer.thickness];
  const side = (points: Point[], shade: number): string =>
    `<polygon points="${points.join(' ')}" fill="${layer.color}"/><polygon points="${points.join(' ')}" opacity="${shade}"/>`;
  const seen = upright ? 0 : BREADTH;
  const [origin, alongOne, acrossOne] = [at(0, 0, top), at(1, 0, top), at(0, 1, top)];
  const axes = [alongOne, acrossOne].flatMap(([x, y]) => [x - origin[0], y - origin[1]]);
  const fills = [layer.color, ...(layer.finish ? [`url(#${layer.finish})`] : [])].slice(
    layer.finish === 'gloss' ? 1 : 0,
  );
  return `${side([at(0, seen, base), at(end, seen, base), at(end, seen, top), at(0, seen, top)], 0.14)}
    ${side([at(end, 0, base), at(end, BREADTH, base), at(end, BREADTH, top), at(end, 0, top)], 0.3)}
    <g transform="matrix(${[...axes, ...origin].join(' ')})">
      ${fills.map((fill) => `<rect width="${end}" height="${BREADTH}" fill="${fill}"/>`).join('')}
    </g>`;
}

function finishes(picture: string): string {
  const tile = (id: string, width: number, height: number, content: string): string =>
    `<pattern id="${id}" width="${width}" height="${height}" patternUnits="userSpaceOnUse">${content}</pattern>`;
  return `<defs>
    ${tile('lath', 18, 12, '<path d="M0 0l18 12M18 0L0 12" stroke="#E6EBF0" stroke-width="1.6"/>')}
    ${tile('scratched', 40, 11, '<path d="M0 5q10-2 20 0t20 0" fill="none" stroke="#77726A" stroke-width="2.4"/>')}
    ${tile('boards', 200, 130, '<path d="M0 0h200v130H0z" fill="none" stroke="#96733F" stroke-width="3"/>')}
    ${tile('pattern', 360, 270, `<image width="360" height="270" href="${picture}"/>`)}
    <linearGradient id="gloss" x2="1" y2="1">
      ${[0, 0.08, 0.42, 0.05, 0.2, 0].map((opacity, step) => `<stop offset="${step / 5}" stop-color="#FFF" stop-opacity="${opacity}"/>`).join('')}
    </linearGradient>
  </defs>`;
}

const words = (text: string, y: number, size: number, weight: number, color: string): string =>
  `<text x="40" y="${y}" font-family="Inter" font-size="${size}" font-weight="${weight}" fill="${color}">${text}</text>`;

/** One frame as SVG: the layers so far, the newest settling into place above its caption. */
export function clipFrame(clip: Clip, picture: string, seconds: number): string {
  const progress = (seconds / CLIP_SECONDS) * clip.layers.length;
  const step = Math.floor(progress);
  const settled = step === 0 ? 1 : ease((progress - step) * 4);
  let base = 0;
  const drawn = clip.layers.slice(0, step + 1).map((layer, index) => {
    const share = index === step ? settled : 1;
    const svg = layerSvg(clip, layer, index, base + 70 * (1 - share));
    base += layer.thickness;
    return `<g opacity="${share}">${svg}</g>`;
  });
  const { name = '', caption = [] } = clip.layers[step] ?? {};
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">${finishes(picture)}
    <rect width="${SIZE}" height="${SIZE}" fill="${palette.inset}"/>
    ${words(clip.title, 62, 30, 800, palette.title)}
    ${drawn.join('')}
    <rect y="510" width="${SIZE}" height="210" fill="${palette.navy}"/>
    <rect y="510" width="${(SIZE * seconds) / CLIP_SECONDS}" height="6" fill="${palette.accent}"/>
    ${words(`${step + 1}. ${name}`, 576, 38, 800, palette.card)}
    ${caption.map((line, index) => words(line, 624 + index * 40, 30, 500, palette.tint)).join('')}
  </svg>`;
}
