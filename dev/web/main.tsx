import App from '@app/App';

import { browser } from '../../App/web/browser';
import { mount } from '../../App/web/mount';

mount(<App device={browser} />);
