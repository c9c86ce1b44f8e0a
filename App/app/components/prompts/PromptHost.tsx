import { type ReactNode, useMemo, useRef, useState } from 'react';
import { type GestureResponderEvent, Keyboard, Platform } from 'react-native';
import { useTranslation } from 'react-i18next';

import { useIsDesk } from '@app/hooks/useIsDesk';

import { type Action, offered } from '../Action';
import TapCover from '../TapCover';
import Dialog from './Dialog';
import Menu, { type Point } from './Menu';
import Overlay from './Overlay';
import {
  type OwnMenu,
  type Prompts,
  PromptsContext,
  type Question,
} from './prompts';

type Prompt =
  | { question: Question; resolve(isYes: boolean): void }
  | { actions: Action[]; near: Point; as?: OwnMenu };

const SMALL_CONTROL = 280;

/** Under a small control, or at the pointer on a wide row. */
function placeOf(event?: Partial<GestureResponderEvent>): Point {
  // Enter on anything but a button is heard by the document, which has no box.
  const box =
    event?.currentTarget?.getBoundingClientRect?.() ??
    event?.target?.getBoundingClientRect?.();
  if (!box) return { x: 0, y: 0 };
  const { pageX, pageY } = event?.nativeEvent ?? {};
  return box.width > SMALL_CONTROL && pageX && pageY
    ? { x: pageX, y: pageY }
    : { x: box.left, y: box.bottom + 4 };
}

/** Each screen has its own, since iOS shows an overlay only from the screen in front. */
export default function PromptHost({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const [prompt, setPrompt] = useState<Prompt>();
  const [isLeaving, setIsLeaving] = useState(false);
  const whenGone = useRef<() => void>(undefined);

  const prompts = useMemo(
    (): Prompts => ({
      confirm: question =>
        new Promise(resolve => setPrompt({ question, resolve })),
      showMenu(event, actions, as) {
        Keyboard.dismiss();
        setPrompt({ actions: offered(actions), near: placeOf(event), as });
      },
    }),
    [],
  );

  function finish() {
    const next = whenGone.current;
    whenGone.current = undefined;
    setPrompt(undefined);
    setIsLeaving(false);
    next?.();
  }

  /** iOS cannot present the next screen until this overlay has gone. */
  function closeThen(next: () => void) {
    whenGone.current = next;
    if (Platform.OS === 'ios') setIsLeaving(true);
    else finish();
  }

  const isQuestion = prompt && 'question' in prompt;
  const ownMenu = isQuestion ? undefined : prompt?.as;
  const ShownMenu = ownMenu ?? Menu;
  const answer = (isYes: boolean) =>
    closeThen(() => isQuestion && prompt.resolve(isYes));

  return (
    <PromptsContext value={prompts}>
      {children}
      {prompt && (
        <Overlay
          label={isQuestion ? prompt.question.title : t('common.menu')}
          isVisible={!isLeaving}
          isClear={Boolean(ownMenu) || (isDesk && !isQuestion)}
          onClose={() => answer(false)}
          onGone={isLeaving ? finish : undefined}
        >
          {isQuestion ? (
            <Dialog {...prompt.question} onAnswer={answer} />
          ) : (
            <ShownMenu
              onClose={() => answer(false)}
              near={prompt.near}
              actions={prompt.actions.map(action => ({
                ...action,
                onPress: event => closeThen(() => action.onPress(event)),
              }))}
            />
          )}
          <TapCover />
        </Overlay>
      )}
    </PromptsContext>
  );
}
