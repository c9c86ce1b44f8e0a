import type { Entrance } from '@app/routes';

import CountBadge from './CountBadge';

const useNoBadge = () => undefined;

export default function EntranceBadge({
  useBadge = useNoBadge,
}: Pick<Entrance, 'useBadge'>) {
  return <CountBadge count={useBadge()} />;
}
