import PendingPage from '@app/components/page/PendingPage';
import { useRead } from '@app/data/hooks/useRead';

import DeliveryCard from '../components/DeliveryCard';

export default function DeliveryScreen({ id }: { id: string }) {
  const read = useRead('getDelivery', { id });
  return read.data ? (
    <DeliveryCard delivery={read.data} />
  ) : (
    <PendingPage read={read} />
  );
}
