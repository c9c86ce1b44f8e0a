import { addDays, firstMomentOf } from '@unbolt/data/days';

import type { Errand } from '@app/data/Errand';
import { selectMember } from '@app/data/session/slice';
import type { WidgetSnapshot } from '@app/device/Widget';
import { formatFor } from '@app/hooks/useFormat';

const blank = ({ i18n, session }: Errand): WidgetSnapshot => ({
  title: 'Unbolt',
  hint: i18n.t(session().account ? 'widget.open' : 'widget.signIn'),
});

async function takeSnapshot(errand: Errand): Promise<WidgetSnapshot> {
  const { client, i18n, session } = errand;
  const member = selectMember({ session: session() });
  if (!member) return blank(errand);
  const today = await client.request('getToday', {}).catch(error => {
    const isStillIn = session().account?.memberships.some(
      ({ id }) => id === member.id,
    );
    if (isStillIn) throw error;
  });
  if (!today) return blank(errand);

  const { t } = i18n;
  const format = formatFor(member, i18n);
  const endsAt = firstMomentOf(addDays(today.day, 1), member.timeZone);
  return {
    title: member.companyName,
    hint: t('widget.open'),
    day: {
      revenue: { label: t('home.revenue'), value: format.money(today.revenue) },
      deals: { label: t('home.deals'), value: String(today.deals) },
      newItems: { label: t('home.newItems'), value: String(today.newItems) },
      takenAt: t('widget.asOf', {
        time: format.time(new Date().toISOString()),
      }),
      endsAt: Date.parse(endsAt),
    },
  };
}

/** In turn, so that a slow reply cannot land after a sign-out's blank. */
async function show(
  errand: Errand,
  make: (errand: Errand) => WidgetSnapshot | Promise<WidgetSnapshot>,
): Promise<void> {
  const { storage, widget } = errand.device;
  if (!widget) return;
  await storage.exclusively('widget', async () =>
    widget.show(await make(errand)),
  );
}

export const refreshWidget = (errand: Errand) => show(errand, takeSnapshot);
export const blankWidget = (errand: Errand) => show(errand, blank);
