export const STEEL = 'url(#steel)';
export const BLACK = 'url(#black)';
export const GLASS = 'url(#glass)';
/** Takes the colour of the donor car. */
export const PAINT = 'url(#paint)';
export const INK = '#20252b';
export const GREY = '#77818c';
export const LIGHT = '#e9edf1';
export const RED = '#c8322b';
export const AMBER = '#f0a028';
export const COPPER = '#c07a43';

export const shape = (path: string, fill: string) =>
  `<path d="${path}" fill="${fill}"/>`;

export const line = (path: string, color = INK, width = 3) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"/>`;

export const pipe = (path: string, color: string, width: number) =>
  line(path, INK, width + 5) + line(path, color, width);

export const box = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 6,
) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const disc = (x: number, y: number, radius: number, fill: string) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

/** A pulley, a bush or a mounting lug. */
export const eye = (x: number, y: number, radius: number, fill = STEEL) =>
  disc(x, y, radius, fill) +
  disc(x, y, radius * 0.38, fill === BLACK ? STEEL : INK);

export const times = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

/** Repeats a drawing around the middle of the picture. */
export const around = (count: number, drawing: string) =>
  times(
    count,
    index =>
      `<g transform="rotate(${(index * 360) / count} 200 150)">${drawing}</g>`,
  );

export const ribs = (
  count: number,
  x: number,
  y: number,
  step: number,
  height: number,
  color = GREY,
) => times(count, index => line(`M${x + index * step} ${y}v${height}`, color));

const gradient = (id: string, ...[top, bottom]: readonly string[]) =>
  `<linearGradient id="${id}" x2="0.25" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>`;

const paints: Record<string, [light: string, shade: string]> = {
  White: ['#ffffff', '#d9dde2'],
  'Pearl white': ['#fffdf6', '#ddd8ca'],
  Black: ['#596069', '#23272d'],
  Blue: ['#5b97e3', '#1f4f9c'],
  Grey: ['#9aa1a9', '#565d66'],
  Green: ['#9bd05a', '#4c8a25'],
  Red: ['#e8574c', '#9c1c1c'],
  Beige: ['#e9dabb', '#b39d72'],
};
const SILVER = ['#eef1f4', '#9ca6b1'];

export const views = {
  whole: '',
  behind: 'matrix(-1 0 0 1 400 0) rotate(-6 200 150)',
  close: 'translate(-110 -110) scale(1.75)',
};

/** A drawing of 400 by 300 units, on a studio backdrop. */
export const picture = (drawing: string, color: string, view = views.whole) => `
<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" viewBox="0 0 400 300">
  ${gradient('wall', '#f4f5f6', '#d5d9de')}
  ${gradient('steel', ...SILVER)}
  ${gradient('black', '#555d67', '#2a2f36')}
  ${gradient('glass', '#f2faff', '#9cc3dd')}
  ${drawing.includes(PAINT) ? gradient('paint', ...(paints[color] ?? SILVER)) : ''}
  <radialGradient id="shadow"><stop stop-opacity="0.28"/><stop offset="1" stop-opacity="0"/></radialGradient>
  <rect width="400" height="300" fill="url(#wall)"/>
  <ellipse cx="200" cy="258" rx="165" ry="17" fill="url(#shadow)"/>
  <g transform="${view}" stroke="${INK}" stroke-width="2.5" stroke-linejoin="round" stroke-linecap="round">${drawing}</g>
</svg>`;
