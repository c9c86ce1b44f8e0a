import { mdiAlertCircleOutline } from '@mdi/js';

import Icon from './Icon';
import { wordRefusal, words } from './locales';
import type { Refusal } from './server';

interface Props {
  refusal?: Refusal;
  /** Fields that show their own faults. */
  besides?: readonly string[];
}

export default function Alert({ refusal, besides = [] }: Props) {
  if (!refusal) return null;
  const { problem } = refusal;
  const fault = problem?.errors?.find(({ field }) => !besides.includes(field));
  if (problem?.errors && !fault) return null;
  return (
    <p className="alert" role="alert">
      <Icon path={mdiAlertCircleOutline} />
      {problem
        ? wordRefusal(fault?.code ?? problem.code, problem.params)
        : words.offline}
    </p>
  );
}
