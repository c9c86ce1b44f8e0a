import { CommonActions, useNavigation } from '@react-navigation/native';

import type { Routes } from '@app/routes';

import { useIsDesk } from './useIsDesk';

type CardScreen = {
  [Name in keyof Routes]: Routes[Name] extends { id: string } ? Name : never;
}[keyof Routes];

export interface DetailPane {
  /** The card beside the list. A phone has none. */
  id?: string;
  open(id: string): void;
  close(): void;
}

/**
 * A list's rows open beside it on a desk, where a parameter of the screen
 * keeps the card in the URL, and as a screen of their own on a phone.
 */
export function useDetailPane(
  screen: CardScreen,
  openId: string | undefined,
  parameter = 'open',
): DetailPane {
  const navigation = useNavigation();
  const isDesk = useIsDesk();
  const show = (id?: string) =>
    navigation.dispatch(CommonActions.setParams({ [parameter]: id }));
  return {
    id: isDesk ? openId : undefined,
    open: (id: string) =>
      isDesk
        ? show(id)
        : navigation.dispatch(CommonActions.navigate(screen, { id })),
    close: () => show(undefined),
  };
}
