import 'react-native-get-random-values';
import 'intl-pluralrules';

import { AppRegistry } from 'react-native';

import { name } from './app.json';
import { registerBackgroundWork } from './native/background';
import PhoneApp from './native/PhoneApp';

AppRegistry.registerComponent(name, () => PhoneApp);
registerBackgroundWork();
