import PendingPage from '@app/components/page/PendingPage';
import { useRead } from '@app/data/hooks/useRead';

import FinishedIntake from '../components/FinishedIntake';
import Workbench from '../components/Workbench';

export default function IntakeScreen({ id }: { id: string }) {
  const read = useRead('getIntake', { id });
  const intake = read.data;
  if (!intake) return <PendingPage read={read} />;
  return intake.stage === 'done' ? (
    <FinishedIntake key={id} intake={intake} />
  ) : (
    <Workbench key={id} intake={intake} />
  );
}
