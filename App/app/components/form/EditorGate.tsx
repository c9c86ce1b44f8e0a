import { type ReactNode, useState } from 'react';

import type { Read } from '@app/data/hooks/useRead';

import Sheet from '../page/Sheet';
import Pending from '../Pending';

interface Props {
  title: string;
  awaits: Read<unknown> | undefined;
  children: ReactNode;
}

/** Holds an editor back until its record has arrived, and never takes it away again. */
export default function EditorGate({ title, awaits, children }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen && awaits?.data) setIsOpen(true);
  if (isOpen || !awaits) return children;
  return (
    <Sheet title={title}>
      <Pending read={awaits} />
    </Sheet>
  );
}
