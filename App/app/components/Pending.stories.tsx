import Pending from './Pending';

export default { component: Pending };

const read = { data: undefined, failure: undefined, retry() {} };

export function Loading() {
  return <Pending read={read} />;
}

export function Offline() {
  return <Pending read={{ ...read, failure: { code: 'offline' } }} />;
}

export function Refused() {
  return (
    <Pending read={{ ...read, failure: { code: 'forbidden', status: 403 } }} />
  );
}
