import { useEffect } from 'react';

import App from '@app/App';

import { scheduleBackgroundWork } from './background';
import { phone } from './phone';

export default function PhoneApp() {
  useEffect(() => scheduleBackgroundWork(), []);
  return <App device={phone} />;
}
