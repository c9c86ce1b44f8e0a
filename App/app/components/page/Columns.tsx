import { Children, type ReactNode } from 'react';

import { useIsPainted } from '@app/hooks/useIsPainted';

import Grid from '../Grid';
import { useIsWide } from './exit';

/** Its children, each a fragment, stand side by side on a wide page and stacked elsewhere. */
export default function Columns({ children }: { children: ReactNode }) {
  const isWide = useIsWide();
  // The top of a narrow page does not wait for what is below the fold.
  const count = useIsPainted() || isWide ? undefined : 1;
  return (
    <Grid columns={isWide ? 2 : 1}>
      {Children.toArray(children).slice(0, count)}
    </Grid>
  );
}
