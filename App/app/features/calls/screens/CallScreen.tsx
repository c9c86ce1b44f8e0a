import PendingPage from '@app/components/page/PendingPage';
import { useRead } from '@app/data/hooks/useRead';

import CallCard from '../components/CallCard';

export default function CallScreen({ id }: { id: string }) {
  const read = useRead('getCall', { id });
  return read.data ? (
    <CallCard key={id} call={read.data} />
  ) : (
    <PendingPage read={read} />
  );
}
