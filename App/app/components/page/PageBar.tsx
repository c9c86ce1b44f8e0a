import { type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  mdiChevronLeft,
  mdiClose,
  mdiDotsHorizontalCircleOutline,
} from '@mdi/js';

import { TARGET } from '@app/theme';

import { type Actions, offered } from '../Action';
import Button from '../Button';
import Icon from '../Icon';
import IconButton from '../IconButton';
import { usePrompts } from '../prompts/prompts';
import Text from '../Text';
import Touchable from '../Touchable';
import { ExitContext, useIsWide, useWindowTitle } from './exit';
import PageTitle from './PageTitle';

export interface PageBarProps {
  title: string;
  /** Beside the title, such as a count. */
  subtitle?: string;
  /** A code sits small in the bar, in place of a large title. */
  isCode?: boolean;
  /** In the back button's place, on a phone. */
  leading?: ReactNode;
  /** Icons on a phone, and buttons on a desk. */
  actions?: Actions;
  /** Behind the ⋯ button. */
  menu?: Actions;
}

export default function PageBar({
  title,
  subtitle,
  isCode,
  leading,
  actions,
  menu,
}: PageBarProps) {
  const { t } = useTranslation();
  const { showMenu } = usePrompts();
  const { top } = useSafeAreaInsets();
  const exit = useContext(ExitContext);
  const isWide = useIsWide();
  useWindowTitle(title);

  const back = exit?.kind === 'back' && (
    <Touchable
      aria-label={[...new Set([t('common.back'), exit.label])].join(': ')}
      onPress={exit.leave}
      style={styles.back}
    >
      <Icon path={mdiChevronLeft} ink="accent" size={28} />
      {!isWide && (
        <Text ink="accent" numberOfLines={1} style={styles.backLabel}>
          {exit.label}
        </Text>
      )}
    </Touchable>
  );

  return (
    <View style={[styles.bar, isWide && styles.wideBar, { marginTop: top }]}>
      {exit?.kind !== 'close' && (
        <View style={[styles.side, isWide && styles.wideStart]}>
          {back || (!isWide && leading)}
          {isWide && (
            <PageTitle title={title} subtitle={subtitle} isCode={isCode} />
          )}
        </View>
      )}
      {isCode && !isWide && (
        <Text
          role="heading"
          isCode
          weight="bold"
          numberOfLines={1}
          style={styles.code}
        >
          {title}
        </Text>
      )}
      <View style={[styles.end, isWide ? styles.wideEnd : styles.side]}>
        {offered(actions).map(({ icon, ...action }) =>
          icon && !isWide ? (
            <IconButton key={action.label} icon={icon} {...action} />
          ) : (
            <Button
              key={action.label}
              icon={icon}
              isPlain={!isWide}
              {...action}
            />
          ),
        )}
        {offered(menu).length > 0 && (
          <IconButton
            icon={mdiDotsHorizontalCircleOutline}
            label={t('common.moreActions')}
            onPress={event => showMenu(event, menu ?? [])}
          />
        )}
        {exit?.kind === 'close' && (
          <IconButton icon={mdiClose} label={exit.label} onPress={exit.leave} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 54,
    paddingHorizontal: 6,
  },
  wideBar: {
    flexWrap: 'wrap',
    alignContent: 'center',
    minHeight: 68,
    columnGap: 12,
    rowGap: 6,
    paddingHorizontal: 24,
    paddingTop: 14,
    paddingBottom: 8,
  },
  side: {
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
  },
  // Beside an open card, the buttons drop a line before they crush the title.
  wideStart: { gap: 4, minWidth: 280 },
  end: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  wideEnd: { gap: 10 },
  back: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    minHeight: TARGET,
    minWidth: 32,
    borderRadius: 10,
  },
  backLabel: { flexShrink: 1, paddingRight: 10, fontSize: 17 },
  code: { flexShrink: 1, maxWidth: '45%', paddingHorizontal: 12, fontSize: 16 },
});
