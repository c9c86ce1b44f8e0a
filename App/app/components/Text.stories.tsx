import { useTranslation } from 'react-i18next';

import Text from './Text';

export default { component: Text };

const sizes = [
  'largeTitle',
  'title',
  'heading',
  'body',
  'detail',
  'caption',
  'tiny',
] as const;
const inks = [
  'text',
  'secondary',
  'accent',
  'good',
  'waiting',
  'danger',
] as const;

export function Sizes() {
  const { t } = useTranslation();
  return sizes.map(size => (
    <Text key={size} size={size}>
      {t('analytics.paybacks')}
    </Text>
  ));
}

export function Inks() {
  const { t } = useTranslation();
  return inks.map(ink => (
    <Text key={ink} ink={ink}>
      {t('items.emptyHint')}
    </Text>
  ));
}

export function Code() {
  return <Text isCode>A1042 · B-12 · 81150-33650</Text>;
}
