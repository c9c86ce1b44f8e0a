import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiCalendarBlankOutline } from '@mdi/js';
import * as z from 'zod';

import { periodFields } from '@unbolt/data/cash/period';

import type { Action } from '@app/components/Action';
import { usePrompts } from '@app/components/prompts/prompts';
import { useAsk } from '@app/hooks/useAsk';
import { useFormat } from '@app/hooks/useFormat';

import {
  type PeriodParams,
  type Preset,
  presetNames,
  presets,
} from '../presets';
import { useToday } from './useToday';

const endsSchema = z.object(periodFields);
const unset = { period: undefined, from: undefined, to: undefined };

/** The period in a screen's parameters, and the controls that change it. */
export function usePeriod(params: PeriodParams, usual: Preset) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMenu } = usePrompts();
  const ask = useAsk();
  const format = useFormat();
  const today = useToday();

  const ends = endsSchema.safeParse(params).data;
  const preset = presetNames.find(name => name === params.period) ?? usual;
  const period = ends ?? presets[preset](today);
  const setPeriod = (next: PeriodParams) =>
    navigation.dispatch(CommonActions.setParams({ ...unset, ...next }));

  const choices: Action[] = [
    ...presetNames.map(name => ({
      label: t(`calendar.presets.${name}`),
      isChecked: !ends && name === preset,
      onPress: () => setPeriod({ period: name }),
    })),
    {
      label: t('calendar.otherDates'),
      isChecked: Boolean(ends),
      async onPress() {
        const picked = await ask('PeriodPicker', { ...period, max: today });
        if (picked) setPeriod(picked);
      },
    },
  ];
  const menuChip: Action = {
    label: ends ? format.period(ends) : t(`calendar.presets.${preset}`),
    icon: mdiCalendarBlankOutline,
    isChecked: true,
    onPress: event => showMenu(event, choices),
  };

  return { period, setPeriod, choices, menuChip };
}
