import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { mdiCheckboxBlankCircleOutline, mdiCheckCircle } from '@mdi/js';

import { can, type Right } from '@unbolt/data/rights';
import { type FirstStep, firstSteps } from '@unbolt/data/setup/schema';

import Button from '@app/components/Button';
import Group from '@app/components/Group';
import Icon from '@app/components/Icon';
import Row from '@app/components/Row';
import Text from '@app/components/Text';
import { useRead } from '@app/data/hooks/useRead';
import { useMember } from '@app/data/session/member';
import type { Routes } from '@app/routes';

import { firstStepsHidden, selectHiddenFirstSteps } from '../slice';

const places = {
  stock: { screen: 'Imports', right: 'stock.manage' },
  shelves: { screen: 'Warehouses', right: 'stock.edit' },
  team: { screen: 'Members', right: 'company.manage' },
  phone: { screen: 'ConnectPhone', right: 'member' },
  details: { screen: 'CompanyDetails', right: 'company.manage' },
} as const satisfies Record<FirstStep, { screen: keyof Routes; right: Right }>;

/** What a new company's managers have left to do. It goes once the yard is under way. */
export default function FirstSteps() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const member = useMember();
  const { companyId } = member;
  const isHidden = useSelector(selectHiddenFirstSteps)[companyId];
  const isWanted = !isHidden && can(member, 'company.manage');
  const { data, retry } = useRead('getFirstSteps', isWanted ? {} : null);
  const steps = firstSteps.filter(step => can(member, places[step].right));
  const done = steps.filter(step => data?.done[step]);
  const isOver = data?.isTrading || done.length === steps.length;

  useEffect(() => {
    if (isOver) dispatch(firstStepsHidden(companyId));
  }, [companyId, dispatch, isOver]);
  // A phone's sign-in changes no record, so nothing announces it.
  const askAgain = useEffectEvent(() => isWanted && data && retry());
  useEffect(
    () => navigation.addListener('focus', () => askAgain()),
    [navigation],
  );

  if (!isWanted || !data || isOver) return null;
  return (
    <View>
      <View style={styles.head}>
        <Text role="heading" aria-level={2} size="heading">
          {t('setup.firstSteps')}
        </Text>
        <Text ink="secondary" style={styles.progress}>
          {t('setup.progress', { done: done.length, total: steps.length })}
        </Text>
        <Button
          isPlain
          label={t('setup.hide')}
          onPress={() => dispatch(firstStepsHidden(companyId))}
        />
      </View>
      <Group>
        {steps.map(step => (
          <Row
            key={step}
            label={t(`setup.steps.${step}.title`)}
            {...(done.includes(step)
              ? {
                  value: t('setup.done'),
                  leading: <Icon path={mdiCheckCircle} ink="good" size={22} />,
                }
              : {
                  detail: t(`setup.steps.${step}.hint`),
                  icon: mdiCheckboxBlankCircleOutline,
                })}
            onPress={() => navigation.navigate(places[step].screen)}
          />
        ))}
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 4 },
  progress: { flex: 1 },
});
