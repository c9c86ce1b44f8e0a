import { useEffect, useEffectEvent } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useNotices } from '@app/data/hooks/useNotices';
import { useCan } from '@app/data/session/member';
import { useDevice } from '@app/device/Device';
import { useLookUp } from '@app/features/search/hooks/useLookUp';
import { offerToScreen } from '@app/hooks/useScannedCode';

import { shortCode } from '../shortCode';

/** Hears the hand scanner on every screen, and opens the card unless the screen wants the code. */
export default function HandScans() {
  const { t } = useTranslation();
  const { scanner, desk, buzz } = useDevice();
  const root = useNavigation();
  const lookUp = useLookUp();
  const canRead = useCan('stock.read');
  const { tell, tellFailure } = useNotices();

  const take = useEffectEvent(async (code: string) => {
    const sheetCount = root.getState()?.index ?? 0;
    // A dialog or a menu awaits its answer. On a phone its keys never get here.
    if (desk && desk.countOverlays() > sheetCount) return;
    if (offerToScreen(code) || !canRead) return;
    if (sheetCount > 0) return root.navigate('ScanPeek', { code });
    try {
      if (await lookUp('scan', code)) return;
      tell(t('scan.unknown', { code: shortCode(code) }));
    } catch (error) {
      tellFailure(error);
    }
    buzz('bad');
  });
  useEffect(() => scanner.onHandScan(code => take(code)), [scanner]);

  return null;
}
