import '../../../App/index';

import { Linking, NativeModules } from 'react-native';
import { Provider } from 'react-redux';

import { act, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { WebSocket } from 'undici';

import RowList from '@app/components/list/RowList';
import Spinner from '@app/components/Spinner';
import { replies } from '@app/data/cache/replies';
import { screens } from '@app/navigation/screens';

import PhoneApp from '../../../App/native/PhoneApp';
import { testLogin } from '../../../dev/logins';
import { tap, type } from '../startApp';

export const yard = JSON.parse(process.env.DEMO_YARD);

// Jest has no native network. Compiling a screen can outlast a request's time limit, so there is none.
const overFetch = axios.getAdapter('fetch');
axios.defaults.adapter = request => overFetch({ ...request, timeout: 0 });
globalThis.WebSocket = WebSocket;
NativeModules.WidgetStore = { save: jest.fn() };
NativeModules.HardwareKeys = { addListener() {}, removeListeners() {} };

/** The phone entry's own app, started by its icon or by a link. */
export function launch(link) {
  Linking.getInitialURL.mockResolvedValue(link);
  render(<PhoneApp />);
}

export async function signIn() {
  const { login, password } = testLogin('owner');
  await type('Server address', yard.url);
  await type('Email or phone', login);
  await type('Password', password);
  await tap('Sign in');
}

export function readsThatAre(status) {
  const { store } = screen.UNSAFE_root.findByType(Provider).props;
  const { queries } = store.getState()[replies.reducerPath];
  return Object.keys(queries).filter(key => queries[key].status === status);
}

/** A long list keeps one under its rows, for the next page. */
function spinnersIn(view) {
  const underRows = view
    .findAllByType(RowList)
    .filter(({ props }) => props.list.hasMore);
  return view.findAllByType(Spinner).length - underRows.length;
}

export const untilLoaded = view =>
  waitFor(() => {
    expect(readsThatAre('pending')).toEqual([]);
    expect(spinnersIn(view)).toBe(0);
  });

/** Opens a screen over More, in place of the last one, and gives it once it has loaded. */
export async function open(name, params = yard.params[name]) {
  const { default: Screen } = await screens[name].load();
  const { navigation } = screen.UNSAFE_root.find(
    ({ props }) => props.navigation && props.route?.name === 'More',
  ).props;
  for (const stack of [navigation.getParent().getParent(), navigation]) {
    if (stack.getState().index > 0) act(() => stack.popToTop());
  }
  act(() => navigation.navigate(name, params));

  const view = await waitFor(() => screen.UNSAFE_root.findByType(Screen));
  await untilLoaded(view);
  return view;
}
