import { useTranslation } from 'react-i18next';

import Tile from '@app/components/Tile';
import type { OpenEntrance } from '@app/hooks/useEntrances';

type Props = OpenEntrance & NonNullable<OpenEntrance['tile']>;

const useNoCount = () => undefined;

export default function SectionTile({
  title,
  icon,
  activeIcon,
  tint,
  open,
  useCount = useNoCount,
}: Props) {
  const { t } = useTranslation();
  return (
    <Tile
      label={t(title)}
      icon={activeIcon ?? icon}
      tint={tint}
      count={useCount()}
      onPress={open}
    />
  );
}
