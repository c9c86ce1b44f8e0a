import { CommonActions, useNavigation } from '@react-navigation/native';

import { can, type Right } from '@unbolt/data/rights';

import { useMember } from '@app/data/session/member';
import type { Routes } from '@app/routes';

/** Makes the `onPress` that opens what is behind a figure, for a member who may see it. */
export function useDrillDown() {
  const { dispatch } = useNavigation();
  const member = useMember();
  const to =
    <Name extends keyof Routes>(name: Name, right: Right) =>
    (params: Routes[Name]) =>
      can(member, right)
        ? () => dispatch(CommonActions.navigate(name, params))
        : undefined;

  return {
    toDeals: to('Deals', 'deals.work'),
    toStock: to('Stock', 'stock.read'),
    toCashBook: to('CashBook', 'cash.manage'),
    toDonor: to('Donor', 'donors.read'),
  };
}
