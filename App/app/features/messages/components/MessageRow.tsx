import { memo } from 'react';
import {
  type GestureResponderEvent,
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiDotsHorizontal } from '@mdi/js';

import type { Chat, Message } from '@unbolt/data/chats/schema';

import IconButton from '@app/components/IconButton';
import { rightClick } from '@app/components/rightClick';
import Text from '@app/components/Text';
import { useMember } from '@app/data/session/member';
import Attachments from '@app/features/attachments/components/Attachments';
import DeliveryNote from '@app/features/channels/components/DeliveryNote';
import EarlierText from '@app/features/channels/components/EarlierText';
import { useIsDesk } from '@app/hooks/useIsDesk';
import { usePalette } from '@app/theme';

import { labelLooks } from '../labels';
import Bubble from './Bubble';
import MessageFoot from './MessageFoot';
import MessageText from './MessageText';
import Quote from './Quote';

interface Props extends Pick<Chat, 'kind' | 'circle'> {
  message: Message;
  /** All the loaded messages, if this one has attachments. */
  thread?: Message[];
  startsRun: boolean;
  /** The user came here for this message. */
  isSought: boolean;
  onMenu(event: GestureResponderEvent, message: Message): void;
  onSeek(id: string): void;
}

/** Left to page.css: a row that is recycled, scrolled or covered hears of no pointer leaving. */
const shownOnHover: object = { dataSet: { shownOnHover: '' } };

function MessageRow({ message, thread, kind, circle, ...props }: Props) {
  const { t } = useTranslation();
  const { pressed } = usePalette();
  const isDesk = useIsDesk();
  const { authorId, authorName, label, quote, replyToId } = message;
  const isMine = authorId === useMember().userId && !message.dealStep;
  const isNamed = props.startsRun && !isMine && circle !== 'direct';
  const openMenu = (event: GestureResponderEvent) =>
    props.onMenu(event, message);
  // With a mouse, a long press is the start of selecting text.
  const hasMouse = isDesk && Platform.OS === 'web';

  return (
    <Pressable
      role="article"
      accessible={false}
      tabIndex={-1}
      {...rightClick(openMenu)}
      onPress={hasMouse ? undefined : () => Keyboard.dismiss()}
      onLongPress={hasMouse ? undefined : openMenu}
      style={[styles.row, props.isSought && { backgroundColor: pressed }]}
    >
      <Bubble
        // In a customer's chat the whole team is on one side.
        isOurs={kind === 'team' ? isMine : authorId !== null}
        tone={label ? labelLooks[label].tone : undefined}
        hasFiles={message.attachments.length > 0}
        aside={
          // Unseen until hovered, but always there for keyboards and screen readers.
          <View {...shownOnHover}>
            <IconButton
              icon={hasMouse ? mdiDotsHorizontal : ''}
              ink="secondary"
              label={t('messages.actions')}
              onPress={openMenu}
            />
          </View>
        }
      >
        {isNamed && authorName !== '' && (
          <Text size="detail" ink="secondary" weight="semibold">
            {authorName}
          </Text>
        )}
        {quote && replyToId && (
          <Quote
            quote={quote}
            onPress={() => props.onSeek(replyToId)}
            onMenu={openMenu}
          />
        )}
        {thread && (
          <Attachments message={message} thread={thread} onMenu={openMenu} />
        )}
        {message.text !== '' && (
          <MessageText message={message} kind={kind} circle={circle} />
        )}
        {message.omission && (
          <Text size="detail" ink="waiting">
            {t(`channels.omissions.${message.omission}`)}
          </Text>
        )}
        {message.earlierText ? (
          <EarlierText key={message.id} text={message.earlierText} />
        ) : null}
        <MessageFoot message={message} />
        {message.deliveryFault && (
          <DeliveryNote
            key={message.id}
            message={message}
            fault={message.deliveryFault}
          />
        )}
      </Bubble>
    </Pressable>
  );
}

export default memo(MessageRow);

const styles = StyleSheet.create({ row: { cursor: 'auto' } });
