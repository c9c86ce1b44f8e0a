import type { Call } from '@unbolt/data/calls/schema';

import Icon from '@app/components/Icon';

import { callKinds, kindOf } from '../kinds';

export default function CallIcon({ call }: { call: Call }) {
  const { icon, tone } = callKinds[kindOf(call)];
  return <Icon path={icon} ink={tone} size={22} />;
}
