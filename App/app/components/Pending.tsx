import type { Read } from '@app/data/hooks/useRead';

import FailureView from './FailureView';
import Spinner from './Spinner';

/** Stands where a read's data will be: a spinner, or why there is none. */
export default function Pending({ read }: { read: Read<unknown> }) {
  return read.failure ? (
    <FailureView failure={read.failure} onRetry={read.retry} />
  ) : (
    <Spinner />
  );
}
