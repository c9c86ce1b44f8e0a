import { useTranslation } from 'react-i18next';

import Dialog from './Dialog';

export default { component: Dialog, parameters: { isScreen: true } };

export function Question() {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('deals.undo.reserved.title')}
      text={t('deals.undo.reserved.text')}
      action={t('deals.stepBack')}
      onAnswer={() => {}}
    />
  );
}

export function Destructive() {
  const { t } = useTranslation();
  return (
    <Dialog
      isDestructive
      title={t('common.discardTitle')}
      text={t('common.discardText')}
      action={t('common.discard')}
      refusal={t('common.keepEditing')}
      onAnswer={() => {}}
    />
  );
}
