import '@fontsource-variable/inter/wght.css';
import './page.css';

import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

import { hideCoveredOverlays } from './coveredOverlays';
import { startKeyboard } from './keyboard';

export function mount(app: ReactNode): void {
  startKeyboard();
  hideCoveredOverlays();
  createRoot(document.getElementById('root') ?? document.body).render(app);
}
