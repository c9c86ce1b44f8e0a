import type { ReactNode } from 'react';

import type { Read } from '@app/data/hooks/useRead';

import Sheet from '../page/Sheet';
import Pending from '../Pending';

interface Props {
  title: string;
  awaits: Read<unknown> | undefined;
  children: ReactNode;
}

/** Holds an editor back until its record has arrived. */
export default function EditorGate({ title, awaits, children }: Props) {
  if (!awaits || awaits.data) return children;
  return (
    <Sheet title={title}>
      <Pending read={awaits} />
    </Sheet>
  );
}
