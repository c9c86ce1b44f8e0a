import type { ReactNode } from 'react';

import type { Routes } from '@app/routes';

export type TabProps = NonNullable<Routes['Customers']> & {
  /** On a phone, the window's tabs scroll with the list. */
  tabs?: ReactNode;
};
