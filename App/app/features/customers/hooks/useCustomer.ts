import { useRead } from '@app/data/hooks/useRead';
import { useCan } from '@app/data/session/member';

/** The customer that something refers to, if the member may see customers. */
export function useCustomer(id: string | null | undefined) {
  const isAllowed = useCan('customers.work');
  return useRead('getCustomer', id && isAllowed ? { id } : null).data;
}
