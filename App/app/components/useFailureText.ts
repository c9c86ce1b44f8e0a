import { useTranslation } from 'react-i18next';

import type { Failure } from '@app/data/Failure';

export function useFailureText() {
  const { t } = useTranslation();
  return ({ code, params, errors }: Failure): string =>
    errors
      ?.map(({ code: fault, limit, value }) =>
        t(`faults.${fault}`, { limit, value }),
      )
      .join(' ') ??
    // A newer server may refuse in ways that this app has no words for.
    t([`problems.${code}`, 'problems.unexpected'], { replace: params });
}
