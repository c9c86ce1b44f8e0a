import type { Read } from '@app/data/hooks/useRead';

import Pending from '../Pending';
import Page from './Page';

/** A card whose record has not arrived. */
export default function PendingPage({ read }: { read: Read<unknown> }) {
  return (
    <Page title="">
      <Pending read={read} />
    </Page>
  );
}
