import { MAX_PAGE } from '@unbolt/data/route';

import { useRead } from '@app/data/hooks/useRead';

export function useMemberNames() {
  const { data } = useRead('listMembers', {
    withRemoved: true,
    limit: MAX_PAGE,
  });
  return (userId: string) =>
    data?.data.find(member => member.userId === userId)?.name ?? '…';
}
