import PendingPage from '@app/components/page/PendingPage';
import { useRead } from '@app/data/hooks/useRead';

import ImportCard from '../components/ImportCard';

export default function ImportScreen({ id }: { id: string }) {
  const read = useRead('getImport', { id });
  return read.data ? (
    <ImportCard record={read.data} />
  ) : (
    <PendingPage read={read} />
  );
}
