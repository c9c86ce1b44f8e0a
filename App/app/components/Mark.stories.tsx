import Mark from './Mark';

export default { component: Mark };

export function Sizes() {
  return [36, 96].map(size => <Mark key={size} size={size} />);
}
