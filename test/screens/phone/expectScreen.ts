import { screen, within } from '@testing-library/react-native';

import FailureBanner from '@app/components/FailureBanner';
import FailureView from '@app/components/FailureView';

import { open, readsThatAre } from './startPhone';

/** A browser shows it, and a phone does not. */
function textOutsideText(node) {
  if (typeof node === 'string') return node || [];
  return node.type === 'Text'
    ? []
    : (node.children ?? []).flatMap(textOutsideText);
}

export function expectNoFault() {
  const failures = [FailureView, FailureBanner]
    .flatMap(kind => screen.UNSAFE_queryAllByType(kind))
    .flatMap(({ props }) => props.failure ?? []);
  expect(failures).toEqual([]);
  expect(readsThatAre('rejected')).toEqual([]);
  expect([screen.toJSON()].flat().flatMap(textOutsideText)).toEqual([]);
}

// A camera has no heading. Its shutter works once there is a picture.
const shutters = { Camera: 'Take a photo', Camcorder: 'Start recording' };

export async function expectToOpen(name) {
  const view = within(await open(name));
  await (shutters[name]
    ? view.findByRole('button', { name: shutters[name], disabled: false })
    : view.findAllByRole('heading', { name: /\S/ }));
  expectNoFault();
}
