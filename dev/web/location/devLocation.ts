import type { Location, LocationReading } from '@app/device/Location';

import { location as real } from '../../../App/web/location';
import { YARD_POSITION } from '../../demo/position';
import { Setting } from '../Setting';

export const chosenPosition = new Setting(YARD_POSITION);

const fixWith = (accuracyM: number, ageS: number) => async () => ({
  fix: { ...chosenPosition.get(), accuracyM, ageS },
});

export const receivers = {
  'Good fix': fixWith(8, 0),
  'Poor fix': fixWith(650, 0),
  'Stale fix': fixWith(8, 900),
  'No fix': async () => ({}),
  'Permission denied': async () => ({ barrier: 'denied' as const }),
  'Real position': real.read,
} satisfies Record<string, () => Promise<LocationReading>>;

export const receiver = new Setting<keyof typeof receivers>('Good fix');

// A browser that has been told to give or refuse its position, as for an override, answers itself.
void navigator.permissions?.query({ name: 'geolocation' }).then(permission => {
  const follow = () => {
    if (permission.state !== 'prompt') receiver.set('Real position');
  };
  permission.addEventListener('change', follow);
  follow();
});

export const devLocation: Location = {
  read: () => receivers[receiver.get()](),
  get openSettings() {
    return receiver.get() === 'Real position'
      ? undefined
      : async () => receiver.set('Good fix');
  },
};
