import '@fontsource-variable/inter/wght.css';
import './shop.css';

import { createRoot } from 'react-dom/client';

import { dark, light, type Palette } from '@app/palette';

import { language } from './locales';
import ShopApp from './ShopApp';

const variables = (prefix: string, colors: Record<string, string>) =>
  Object.entries(colors)
    .map(([name, color]) => `--${prefix}${name}: ${color};`)
    .join('');

const rulesOf = ({ wash, ...colors }: Palette) =>
  `:root { ${variables('', colors)} ${variables('wash-', wash)} }`;

document.documentElement.lang = language;
createRoot(document.getElementById('root') ?? document.body).render(
  <>
    <style>{`${rulesOf(light)} @media (prefers-color-scheme: dark) { ${rulesOf(dark)} }`}</style>
    <ShopApp />
  </>,
);
