import App from '@app/App';

import { browser } from './browser';
import { mount } from './mount';

mount(<App device={browser} />);
