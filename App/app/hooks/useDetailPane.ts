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

/** Sets a screen's parameters. Back then clears the one called `pane`. */
export const openPane = (params: object, pane = 'open') => ({
  ...CommonActions.setParams(params),
  pane,
});

/**
 * A list's rows open beside it on a desk, where a parameter of the screen
 * keeps the card in the URL, and as a screen of their own on a phone.
 */
export function useDetailPane(
  screen: CardScreen,
  openId: string | undefined,
  parameter = 'open',
): DetailPane {
  const { dispatch } = useNavigation();
  const isDesk = useIsDesk();
  return {
    id: isDesk ? openId : undefined,
    open: id =>
      dispatch(
        isDesk
          ? openPane({ [parameter]: id }, parameter)
          : CommonActions.navigate(screen, { id }),
      ),
    close: () => dispatch(CommonActions.setParams({ [parameter]: undefined })),
  };
}
