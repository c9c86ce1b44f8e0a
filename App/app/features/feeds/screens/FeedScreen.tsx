import PendingPage from '@app/components/page/PendingPage';
import { useRead } from '@app/data/hooks/useRead';

import FeedCard from '../components/FeedCard';

export default function FeedScreen({ id }: { id: string }) {
  const read = useRead('getFeed', { id });
  return read.data ? (
    <FeedCard key={id} feed={read.data} />
  ) : (
    <PendingPage read={read} />
  );
}
