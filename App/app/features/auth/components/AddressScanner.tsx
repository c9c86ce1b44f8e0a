import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@app/device/Device';
import LiveCamera from '@app/features/scan/components/LiveCamera';
import { useIsAppInFront } from '@app/hooks/useIsInFront';

import { type Arrival, readArrival } from '../arrival';

export default function AddressScanner({
  onRead,
}: {
  onRead(arrival: Arrival): void;
}) {
  const { t } = useTranslation();
  const { buzz } = useDevice();
  const isInFront = useIsAppInFront();
  const [isOtherCode, setIsOtherCode] = useState(false);

  function readFrame(codes: string[]) {
    const arrival = codes.map(readArrival).find(Boolean);
    setIsOtherCode(!arrival && codes.length > 0);
    if (!arrival) return;
    buzz('good');
    onRead(arrival);
  }

  if (!isInFront) return null;
  return (
    <LiveCamera
      height={300}
      hint={t(isOtherCode ? 'auth.scan.other' : 'auth.scan.aim')}
      onFrame={readFrame}
    />
  );
}
