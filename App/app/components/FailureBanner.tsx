import type { Failure } from '@app/data/Failure';

import Banner from './Banner';
import { useFailureText } from './useFailureText';

export default function FailureBanner({ failure }: { failure?: Failure }) {
  const word = useFailureText();
  return failure ? <Banner tone="danger" text={word(failure)} /> : null;
}
