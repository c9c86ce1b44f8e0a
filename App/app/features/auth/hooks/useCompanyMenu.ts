import { useDispatch, useSelector } from 'react-redux';

import { useChoiceMenu } from '@app/components/prompts/useChoiceMenu';
import { useMember } from '@app/data/session/member';
import { companyChosen, selectSession } from '@app/data/session/slice';

/** An `onPress` that offers the user's companies, or nothing if they have only one. */
export function useCompanyMenu() {
  const dispatch = useDispatch();
  const { choose } = useChoiceMenu();
  const { companyId } = useMember();
  const memberships = useSelector(selectSession).account?.memberships ?? [];
  if (memberships.length < 2) return undefined;
  return choose({
    options: memberships.map(member => ({
      value: member.companyId,
      label: member.companyName,
    })),
    value: companyId,
    onChange: chosen => dispatch(companyChosen(chosen)),
  });
}
