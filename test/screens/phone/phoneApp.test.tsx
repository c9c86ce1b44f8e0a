import {
  AppState,
  DeviceEventEmitter,
  Dimensions,
  KeyboardAvoidingView,
  Platform,
} from 'react-native';
import { Camera } from 'react-native-vision-camera';

import {
  act,
  cleanupAsync,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import { screenNames } from '@app/navigation/screens';

import { findHeading, tap, type } from '../startApp';
import { expectNoFault, expectToOpen } from './expectScreen';
import { launch, open, signIn, untilLoaded, yard } from './startPhone';

const emit = (...event) => act(async () => DeviceEventEmitter.emit(...event));
const pressBack = () => emit('hardwareBackPress', {});

AppState.addEventListener.mockImplementation((_, listener) =>
  DeviceEventEmitter.addListener('appState', listener),
);

const expectCameras = count =>
  waitFor(() =>
    expect(screen.UNSAFE_queryAllByType(Camera).length).toBe(count),
  );

async function expectCameraOnlyInFront() {
  await expectCameras(1);
  await emit('appState', 'background');
  await expectCameras(0);
  await emit('appState', 'active');
  await expectCameras(1);
}

describe('before sign-in', () => {
  afterEach(cleanupAsync);

  test.each([
    ['sign-in', undefined, 'Password'],
    ['set-up', yard.links.setup, 'Company name'],
    ['joining', yard.links.join, 'Email or phone'],
    ['a password reset', yard.links.reset, 'New password'],
  ])('%s', async (_, link, field) => {
    launch(link);
    if (link) await findHeading(/^(?!Unbolt$)/);
    await screen.findByLabelText(field);
    await untilLoaded(screen.UNSAFE_root);
    expectNoFault();
  });

  test('sign-in lets the camera go in the background, and when it is closed', async () => {
    launch();
    await tap(/^Scan/);
    await expectCameraOnlyInFront();
    await (Platform.OS === 'android' ? pressBack() : tap('Cancel'));
    await expectCameras(0);
  });
});

// One sign-in serves them all.
describe('in the demo yard', () => {
  beforeAll(async () => {
    launch('unbolt://more');
    await signIn();
    await findHeading('Choose a company');
    expectNoFault();
    await tap(/North Yard/);
    await findHeading('More');
  });
  afterAll(cleanupAsync);

  test.each(screenNames)('%s opens', expectToOpen);

  test.each(['Scan', 'Camera', 'Camcorder'])(
    '%s lets the camera go in the background',
    async name => {
      await open(name);
      await expectCameraOnlyInFront();
    },
  );

  test('a tag that the camera reads opens its card, which lets the camera go', async () => {
    const { q: article } = yard.params.Matches;
    const scanner = await open('Scan');
    const [output] = scanner.findByType(Camera).props.outputs;
    output.onBarcodeScanned([{ rawValue: article }]);
    await findHeading(article);
    await expectCameras(0);
  });

  test.each(['Chat', 'Intake', 'Stock', 'ItemEditor'])(
    '%s makes room for the keyboard',
    async name => {
      const view = await open(name);
      const [frame] = screen
        .UNSAFE_getAllByType(KeyboardAvoidingView)
        .at(-1).children;
      fireEvent(frame, 'layout', {
        persist() {},
        nativeEvent: { layout: { y: 0, height: 800 } },
      });
      const moment = Platform.OS === 'ios' ? 'Will' : 'Did';
      await emit(`keyboard${moment}Show`, { endCoordinates: { screenY: 500 } });

      if (Platform.OS === 'ios' && name === 'ItemEditor') {
        within(view).UNSAFE_getByProps({
          automaticallyAdjustKeyboardInsets: true,
        });
      } else {
        expect(frame.children[0]).toHaveStyle({ paddingBottom: 300 });
      }
      await emit(`keyboard${moment}Hide`, {});
    },
  );

  if (Platform.OS === 'android') {
    test('Back asks before it drops what was typed', async () => {
      await open('ItemEditor');
      await type('Name', 'Left door');
      await pressBack();
      await tap('Keep editing');
      expect(screen.getByLabelText('Name')).toHaveDisplayValue('Left door');

      await pressBack();
      await tap('Discard');
      await waitFor(() =>
        expect(screen.queryAllByLabelText('Name').length).toBe(0),
      );
    });
  }

  describe('on a tablet with large text', () => {
    const window = { width: 1180, height: 820, scale: 2, fontScale: 2 };
    beforeAll(() => act(async () => Dimensions.set({ window })));

    // Those with a desk layout of their own.
    test.each(['Home', 'Analytics', 'Chats', 'Intake', 'Tasks'])(
      '%s opens',
      expectToOpen,
    );

    test('a card opens beside its list, and closes', async () => {
      const stock = await open('Stock', { open: yard.params.Item.id });
      const hasPane = () =>
        stock.findAllByProps({ role: 'complementary' }).length > 0;
      expect(hasPane()).toBe(true);
      await (Platform.OS === 'android' ? pressBack() : tap('Close'));
      await waitFor(() => expect(hasPane()).toBe(false));
    });
  });
});
