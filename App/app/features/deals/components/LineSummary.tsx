import Summary from '@app/components/list/Summary';

import { type LineProps, useLineLook } from '../hooks/useLineLook';

/** A line of a deal, a document or a kit. */
export default function LineSummary(props: LineProps) {
  const { codes, ...look } = useLineLook(props);
  return (
    <Summary
      {...look}
      codes={[codes.article, codes.shelf].filter(Boolean).join(' · ')}
    />
  );
}
