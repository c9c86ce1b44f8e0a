import { useDispatch, useSelector } from 'react-redux';

import { useDevice } from '@app/device/Device';

import { permissionRead, selectPermission } from '../slice';

export function usePermission() {
  const dispatch = useDispatch();
  const { notifier } = useDevice();
  return {
    permission: useSelector(selectPermission),
    ask: async () => dispatch(permissionRead(await notifier.ask())).payload,
  };
}
