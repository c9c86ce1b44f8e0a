import FailureBanner from './FailureBanner';

export default { component: FailureBanner };

export function Refusals() {
  return (
    <>
      <FailureBanner
        failure={{ code: 'shelf_not_empty', params: { code: 'B-12' } }}
      />
      <FailureBanner failure={{ code: 'storage_failed' }} />
    </>
  );
}
