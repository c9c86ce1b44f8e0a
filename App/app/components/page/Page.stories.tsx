import { useTranslation } from 'react-i18next';

import { mdiPencilOutline, mdiViewGridOutline } from '@mdi/js';

import { useFormat } from '@app/hooks/useFormat';

import EmptyState from '../EmptyState';
import Facts from '../Facts';
import Columns from './Columns';
import { ExitContext } from './exit';
import Page from './Page';
import PendingPage from './PendingPage';

export default { component: Page, parameters: { isScreen: true } };

export function Card() {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <ExitContext
      value={{ kind: 'back', label: t('customers.title'), leave() {} }}
    >
      <Page
        title="Harbour Garage"
        actions={[
          { label: t('common.edit'), icon: mdiPencilOutline, onPress() {} },
        ]}
        menu={[{ label: t('common.archive'), onPress() {} }]}
      >
        <Columns>
          <Facts
            facts={[
              { label: t('customers.fields.car'), value: 'Toyota Camry' },
            ]}
          />
          <Facts
            facts={[{ label: t('customers.balance'), value: money(300_000) }]}
          />
        </Columns>
      </Page>
    </ExitContext>
  );
}

export function TitledByACode() {
  const { t } = useTranslation();
  return (
    <Page isCode title="B-12">
      <EmptyState icon={mdiViewGridOutline} title={t('items.empty')} />
    </Page>
  );
}

export function Loading() {
  return (
    <PendingPage read={{ data: undefined, failure: undefined, retry() {} }} />
  );
}
