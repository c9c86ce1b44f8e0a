import 'react-native-get-random-values';
import 'intl-pluralrules';

import { AppRegistry } from 'react-native';

import { sendFaultsTo } from '@app/data/faults';

import { name } from './app.json';
import { registerBackgroundWork } from './native/background';
import { phone } from './native/phone';
import PhoneApp from './native/PhoneApp';

sendFaultsTo(phone.crashReports);
AppRegistry.registerComponent(name, () => PhoneApp);
registerBackgroundWork();
