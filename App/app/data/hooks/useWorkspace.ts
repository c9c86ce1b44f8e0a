import { useState } from 'react';
import { useSelector } from 'react-redux';

import { useRuntime } from '../Runtime';
import { selectMember, selectScope } from '../session/slice';

/** The member's workspace, for use while rendering. It outlasts a sign-out by the screen's last render. */
export function useWorkspace() {
  const { workspace } = useRuntime();
  const [shown, setShown] = useState(workspace);
  // A change of rights opens a new one under the same screens.
  useSelector(selectScope);
  const current = useSelector(selectMember) ? workspace() : shown;
  if (current !== shown) setShown(current);
  return current;
}
