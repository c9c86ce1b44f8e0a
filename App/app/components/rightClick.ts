import { type GestureResponderEvent, Platform } from 'react-native';

/** Props that put the app's menu in place of the browser's. */
export const rightClick = (onMenu?: (event: GestureResponderEvent) => void) =>
  Platform.OS === 'web' &&
  onMenu && {
    onContextMenu(event: GestureResponderEvent) {
      event.preventDefault();
      onMenu(event);
    },
  };
