import { NativeModules } from 'react-native';

import type { Widget } from '@app/device/Widget';

/** Through WidgetStore.swift. */
export const iosWidget: Widget = {
  show: snapshot => NativeModules.WidgetStore.save(JSON.stringify(snapshot)),
};
