import { useEffect, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiClose, mdiPaperclip, mdiSend } from '@mdi/js';

import { MAX_MESSAGE_LENGTH, type Message } from '@unbolt/data/chats/schema';

import type { Actions } from '@app/components/Action';
import Banner from '@app/components/Banner';
import Icon from '@app/components/Icon';
import IconButton from '@app/components/IconButton';
import { usePrompts } from '@app/components/prompts/prompts';
import Touchable from '@app/components/Touchable';
import { TARGET, usePalette } from '@app/theme';

import { useDraft } from '../hooks/useDraft';
import { useFileSources } from '../hooks/useFileSources';
import ConfirmTray from './ConfirmTray';
import MessageInput from './MessageInput';
import ReplyBar from './ReplyBar';

interface Props {
  chatId: string;
  replyTo?: Message;
  onReplyCleared(): void;
  /** More entries for the attach menu. */
  actions?: Actions;
}

export default function Composer({
  chatId,
  replyTo,
  onReplyCleared,
  actions = [],
}: Props) {
  const { t } = useTranslation();
  const { card, hairline, accent } = usePalette();
  const { showMenu } = usePrompts();
  const { text, files, change, send, remove } = useDraft(chatId);
  const sources = useFileSources(files.length, change);
  const input = useRef<TextInput>(null);
  const replyToId = replyTo?.id;
  useEffect(() => {
    if (replyToId) input.current?.focus();
  }, [replyToId]);

  const { length } = text.trim();
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  const canSend = length + files.length > 0 && !isTooLong && !sources.isOpening;

  function submit() {
    if (!canSend) return;
    void send(replyTo);
    sources.clearRefusals();
    if (replyTo) onReplyCleared();
  }

  return (
    <View
      style={[
        styles.composer,
        { backgroundColor: card, borderColor: hairline },
      ]}
    >
      {sources.refusals.length > 0 && (
        <View style={styles.refusals}>
          <View style={styles.wide}>
            <Banner tone="danger" text={sources.refusals.join('\n')} />
          </View>
          <IconButton
            icon={mdiClose}
            ink="secondary"
            label={t('composer.dismiss')}
            onPress={sources.clearRefusals}
          />
        </View>
      )}
      {isTooLong && (
        <Banner
          tone="danger"
          text={t('composer.tooLong', { length, limit: MAX_MESSAGE_LENGTH })}
        />
      )}
      {replyTo && <ReplyBar message={replyTo} onClear={onReplyCleared} />}
      {(files.length > 0 || sources.isOpening) && (
        <ConfirmTray
          files={files}
          isOpening={sources.isOpening}
          onRemove={remove}
        />
      )}
      <View style={styles.row}>
        <IconButton
          icon={mdiPaperclip}
          label={t('composer.attach')}
          onPress={event => showMenu(event, [...sources.actions, ...actions])}
        />
        <MessageInput
          ref={input}
          value={text}
          placeholder={t(
            files.length > 0 ? 'composer.caption' : 'composer.message',
          )}
          onChange={typed => change(() => ({ text: typed }))}
          onSubmit={submit}
        />
        <Touchable
          aria-label={t('composer.send')}
          isDisabled={!canSend}
          style={[
            styles.send,
            { backgroundColor: accent },
            !canSend && styles.disabled,
          ]}
          onPress={submit}
        >
          <Icon path={mdiSend} ink="onAccent" size={20} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: 6, padding: 8, borderTopWidth: StyleSheet.hairlineWidth },
  refusals: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  wide: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  send: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 2,
    borderRadius: TARGET / 2,
  },
  disabled: { opacity: 0.4 },
});
