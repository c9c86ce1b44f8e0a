import { useTranslation } from 'react-i18next';

import type { Intake } from '@unbolt/data/intakes/schema';

import Badge from '@app/components/Badge';

export default function IntakeBadge({ intake }: { intake: Intake }) {
  const { t } = useTranslation();
  return intake.stage === 'done' ? (
    <Badge label={t('intakes.finished')} tone="good" />
  ) : (
    <Badge label={t('intakes.inProgress')} tone="accent" />
  );
}
