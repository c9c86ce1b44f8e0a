import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { reachabilityChanged } from '@app/data/connectivity';

import OfflineBanner from './OfflineBanner';

export default { component: OfflineBanner };

export function NoConnection() {
  const dispatch = useDispatch();
  useEffect(() => void dispatch(reachabilityChanged(false)), [dispatch]);
  return <OfflineBanner />;
}
