import OfflineBanner from '../OfflineBanner';
import { useIsWide } from './exit';
import type { PageBarProps } from './PageBar';
import PageTitle from './PageTitle';

/** The top of a page's content. A wide page has its title in the bar instead. */
export default function PageHead({ title, subtitle, isCode }: PageBarProps) {
  const isWide = useIsWide();
  return (
    <>
      {!isWide && !isCode && <PageTitle title={title} subtitle={subtitle} />}
      <OfflineBanner />
    </>
  );
}
