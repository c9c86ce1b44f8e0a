import '@fontsource-variable/inter/wght.css';
import './page.css';

import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

export function mount(app: ReactNode): void {
  createRoot(document.getElementById('root') ?? document.body).render(app);
}
