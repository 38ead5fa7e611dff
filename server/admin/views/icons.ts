import { html } from 'hono/html';
import type { Markup } from './page';

const STROKES = {
  layers: 'M12 4 4 8l8 4 8-4zM4 12l8 4 8-4M4 16l8 4 8-4',
  up: 'm6 15 6-6 6 6',
  down: 'm6 9 6 6 6-6',
};

export function iconView(name: keyof typeof STROKES): Markup {
  return html`<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${STROKES[name]}" /></svg>`;
}
