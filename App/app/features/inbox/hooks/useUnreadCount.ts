import { useRead } from '@app/data/hooks/useRead';

export const useUnreadCount = () =>
  useRead('countUnreadCustomerChats', {}).data?.count;
