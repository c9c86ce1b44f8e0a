import App from '@app/App';

import { browser } from './browser';
import { mount } from './mount';
import { followReleases } from './releases';

const connection = { ...browser.connection, releases: followReleases() };

mount(<App device={{ ...browser, connection }} />);
