import { useRead } from '@app/data/hooks/useRead';

export const useNewRequests = () =>
  useRead('countNewKitRequests', {}).data?.count;
