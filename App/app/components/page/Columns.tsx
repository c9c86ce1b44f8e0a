import type { ReactNode } from 'react';

import Grid from '../Grid';
import { useIsWide } from './exit';

/** Its children, each a fragment, stand side by side on a wide page and stacked elsewhere. */
export default function Columns({ children }: { children: ReactNode }) {
  return <Grid columns={useIsWide() ? 2 : 1}>{children}</Grid>;
}
