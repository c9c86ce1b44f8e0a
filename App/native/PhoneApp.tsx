import App from '@app/App';

import { phone } from './phone';

export default function PhoneApp() {
  return <App device={phone} />;
}
