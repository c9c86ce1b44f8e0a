import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Shift, TimeMark } from '@unbolt/data/time/schema';
import { beganShift } from '@unbolt/data/time/shifts';

import { offered } from '@app/components/Action';
import ButtonRow from '@app/components/ButtonRow';
import FailureBanner from '@app/components/FailureBanner';
import { useIsOnline } from '@app/data/connectivity';
import { useCommand } from '@app/data/hooks/useCommand';
import { outlastDoubleTap, useIsNew } from '@app/hooks/doubleTap';
import { useRefusal } from '@app/hooks/useRefusal';

export default function ReviewButtons({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { failure, attempt } = useRefusal();
  const acceptance = useCommand('acceptTimeMark');
  const [isAccepting, setIsAccepting] = useState(false);
  const isDisabled = !useIsOnline();
  const isNew = useIsNew(shift.status);
  const first = shift.marks.find(beganShift);
  if (!first) return null;

  const others = shift.marks.filter(mark => mark !== first);
  const second = others.find(mark => mark.state !== 'rejected');
  const replaceable = second ? undefined : others.at(-1);

  const accept = (label: string, { id, version }: TimeMark) => ({
    label,
    async onPress() {
      setIsAccepting(true);
      await outlastDoubleTap(attempt(() => acceptance.run({ id, version })));
      setIsAccepting(false);
    },
  });
  const reject = (mark: TimeMark) => ({
    label: t(`time.reject.${mark === first ? 'shift' : mark.type}`),
    isDestructive: true,
    onPress: () => navigate('RejectMark', { mark }),
  });

  const actions =
    shift.status === 'rejected'
      ? [accept(t('time.restore.shift'), first)]
      : offered([
          second &&
            shift.status === 'flagged' && {
              ...accept(t('time.accept'), second),
              isPrimary: true,
            },
          !second && {
            label: t(`time.enter.${first.type === 'in' ? 'out' : 'in'}`),
            isPrimary: true,
            onPress: () => navigate('CompleteShift', { mark: first }),
          },
          replaceable &&
            accept(t(`time.restore.${replaceable.type}`), replaceable),
          second && reject(second),
          reject(first),
        ]);

  return (
    <>
      <FailureBanner failure={failure} />
      {[true, false].map(isMain => (
        <ButtonRow
          key={String(isMain)}
          isHeld={isNew || isAccepting}
          actions={offered(actions)
            .filter(({ isPrimary = false }) => isPrimary === isMain)
            .map(action => ({ ...action, isDisabled }))}
        />
      ))}
    </>
  );
}
