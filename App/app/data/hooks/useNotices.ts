import { useDispatch } from 'react-redux';

import { failureOf } from '../Failure';
import { notify } from '../notices';

export function useNotices() {
  const dispatch = useDispatch();
  return {
    tell: (text: string) => void dispatch(notify(text)),
    /** For the `catch` of an action that has no form to show its refusal in. */
    tellFailure: (error: unknown) => void dispatch(notify(failureOf(error))),
  };
}
