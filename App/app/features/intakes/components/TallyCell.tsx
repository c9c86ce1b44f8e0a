import type { IntakeSummary } from '@unbolt/data/intakes/routes';

import Text from '@app/components/Text';

import { useTally } from '../hooks/useTally';

interface Props {
  intake: IntakeSummary;
  of: 'parts' | 'points';
}

export default function TallyCell({ intake, of }: Props) {
  return <Text>{useTally(intake)[of]}</Text>;
}
