import PendingPage from '@app/components/page/PendingPage';
import { useRead } from '@app/data/hooks/useRead';

import DealCard from '../components/DealCard';

export default function DealScreen({ id }: { id: string }) {
  const read = useRead('getDeal', { id });
  return read.data ? (
    <DealCard deal={read.data} />
  ) : (
    <PendingPage read={read} />
  );
}
