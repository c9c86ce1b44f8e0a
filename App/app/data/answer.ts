import { admit } from '@unbolt/data/admit';
import { api, type Input, type ReadName } from '@unbolt/data/api';
import type { Page } from '@unbolt/data/route';

import { type Question, recordIdOf } from './cache/Question';
import { selectIsOnline } from './connectivity';
import { failureOf, isUndecided } from './Failure';
import type { StockCopy } from './stock/StockCopy';
import { isStockKind } from './stock/StockPages';
import { hasLastResort, isStockRead, readStock } from './stock/stockReads';
import { isDeviceCursor, StockView } from './stock/StockView';
import { selectUnsent } from './syncStatus';
import type { Visit } from './Visit';

/** On a weak signal, a scan waits this long for the server and not until it times out. */
const PATIENCE_MS = 1000;

/** Whether the server replies or refuses in good time. */
function decidesSoon(asked: Promise<unknown>): Promise<boolean> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve(false), PATIENCE_MS);
    void asked
      .then(
        () => resolve(true),
        (error: unknown) => resolve(!isUndecided(failureOf(error))),
      )
      .finally(() => clearTimeout(timer));
  });
}

/** The server's reply, or the copy's when the server is away or has yet to hear of an edit. */
export async function answer(
  { request, store, member }: Visit,
  stock: StockCopy,
  question: Question,
  isCached: boolean,
): Promise<unknown> {
  const { name, input } = question;
  const { cursor } = input as { cursor?: string };
  const askServer = () => request(name, input as Input<ReadName>);
  const isInCopy = isStockRead(name) || (hasLastResort(name) && !isCached);
  if (!isInCopy || (cursor && !isDeviceCursor(cursor))) {
    return askServer();
  }

  // One record is cached as the server has it, and the hook lays the outbox over it.
  const isOneRecord = recordIdOf(question) !== undefined;
  const unsent = () =>
    selectUnsent(store.getState()).filter(
      entry => !isOneRecord && isStockKind(api[entry.name].kind),
    );
  const askCopy = (takesPartial: boolean) =>
    stock
      .read(async pages => {
        const edits = unsent();
        const view = new StockView(pages, edits);
        const reply = await readStock(view, name, admit(member, name, input));
        // Half a copy can find a part, but cannot say that there is none.
        const hasFound = isOneRecord || (reply as Page<unknown>).data?.length;
        const isSound = pages.contents.isComplete || (takesPartial && hasFound);
        if (!isSound) return undefined;
        return edits.length > 0 ? { ...reply, hasUnsent: true } : reply;
      })
      .catch((error: unknown) => void failureOf(error));

  const isOnline = selectIsOnline(store.getState());
  if (!isOnline || cursor || (isStockRead(name) && unsent().length > 0)) {
    const reply = await askCopy(Boolean(cursor) || (!isOnline && !isCached));
    if (reply) return reply;
  }
  const asked = askServer();
  if (await decidesSoon(asked)) return asked;
  return (
    (await askCopy(false)) ??
    asked.catch(async (error: unknown) => {
      const mayGuess = !isCached && isUndecided(failureOf(error));
      return (mayGuess && (await askCopy(true))) || asked;
    })
  );
}
