import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Destination, NotifyPermission } from '@app/device/Notifier';

export interface NotificationsState {
  permission?: NotifyPermission;
  frontChatId?: string;
  /** It waits here through a change of company. */
  tapped?: Destination;
}

const initialState: NotificationsState = {};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    permissionRead(state, { payload }: PayloadAction<NotifyPermission>) {
      state.permission = payload;
    },
    chatShown(state, { payload }: PayloadAction<string>) {
      state.frontChatId = payload;
    },
    chatHidden(state, { payload }: PayloadAction<string>) {
      if (state.frontChatId === payload) state.frontChatId = undefined;
    },
    notificationTapped(state, { payload }: PayloadAction<Destination>) {
      state.tapped = payload;
    },
    tapFollowed(state) {
      state.tapped = undefined;
    },
  },
  selectors: {
    selectPermission: state => state.permission,
    selectFrontChatId: state => state.frontChatId,
    selectTapped: state => state.tapped,
  },
});

export const {
  permissionRead,
  chatShown,
  chatHidden,
  notificationTapped,
  tapFollowed,
} = notificationsSlice.actions;
export const { selectPermission, selectFrontChatId, selectTapped } =
  notificationsSlice.selectors;
