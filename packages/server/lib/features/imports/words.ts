import { type FaultCode, faultMessages } from '@unbolt/data/faults';
import type { Names } from '@unbolt/data/imports/cells';
import { choiceWords } from '@unbolt/data/imports/choices';
import { columnsOf, nameIn } from '@unbolt/data/imports/columns';
import type {
  ImportCause,
  Note,
  NoteOutcome,
} from '@unbolt/data/imports/notes';
import type { WordedNote } from '@unbolt/data/imports/routes';
import type { ImportSubject } from '@unbolt/data/imports/schema';
import type { FileLanguage } from '@unbolt/data/route';

export const reportHeaders: Names[] = [
  ['Row', 'Строка'],
  ['Outcome', 'Итог'],
  ['Column', 'Столбец'],
  ['Value', 'Значение'],
  ['Cause', 'Причина'],
];

export const outcomeWords: Record<NoteOutcome, Names> = {
  refused: ['Refused', 'Отклонена'],
  skipped: ['Skipped', 'Пропущена'],
  noted: ['Note', 'Замечание'],
  photo: ['Photo not fetched', 'Фото не загружено'],
};

const causes: Record<ImportCause, Names> = {
  wrong_encoding: [
    'Some letters cannot be read. Choose another encoding.',
    'Часть букв не читается. Выберите другую кодировку.',
  ],
  formula_error: [
    'The cell holds a formula’s error, or a formula with no result.',
    'В ячейке ошибка формулы или формула без результата.',
  ],
  mangled_number: [
    'A spreadsheet made a number of this and may have lost digits. Format the column as text and enter it again.',
    'Таблица превратила это в число и могла потерять цифры. Задайте столбцу текстовый формат и введите значение заново.',
  ],
  became_date: [
    'A spreadsheet made a date of this. Format the column as text and enter it again.',
    'Таблица превратила это в дату. Задайте столбцу текстовый формат и введите значение заново.',
  ],
  lost_zeros: [
    'There is a card {{detail}}. A spreadsheet may have dropped the zeros.',
    'Уже есть карточка {{detail}}. Возможно, таблица убрала нули в начале.',
  ],
  ambiguous_amount: [
    'This could be thousands or decimals. Write it as 1250 or 1.25.',
    'Непонятно, тысячи это или дробная часть. Запишите как 1250 или 1,25.',
  ],
  negative_amount: [
    'An amount cannot be below zero.',
    'Сумма не может быть меньше нуля.',
  ],
  other_currency: [
    'The company’s currency is {{detail}}.',
    'Валюта компании — {{detail}}.',
  ],
  unknown_word: [
    'Write one of these: {{detail}}.',
    'Укажите одно из значений: {{detail}}.',
  ],
  extra_cells: [
    'The row has more cells than the header. A value with a separator in it needs quotes.',
    'В строке больше ячеек, чем в заголовке. Значение с разделителем нужно взять в кавычки.',
  ],
  repeats_row: [
    'Row {{detail}} has this already.',
    'Это уже есть в строке {{detail}}.',
  ],
  copy_taken: [
    'A copy would be {{detail}}, which is in use.',
    'Копия получила бы артикул {{detail}}, а он занят.',
  ],
  several_match: [
    'Several cards have this, so it is not clear which one is meant.',
    'Таких карточек несколько: непонятно, какую менять.',
  ],
  donor_unknown: [
    'There is no such donor, and no make and model to add it from.',
    'Такого донора нет, а марка и модель для нового не указаны.',
  ],
  not_data: [
    'A total or a repeated header.',
    'Итоговая строка или повтор заголовка.',
  ],
  only_expected: [
    'Only expected: it is not in the yard yet.',
    'Только ожидается: на складе её ещё нет.',
  ],
  none_in_stock: ['None in stock.', 'Нет в наличии.'],
  card_sold: [
    '{{detail}} is sold, and stays so.',
    'Запчасть {{detail}} продана и останется проданной.',
  ],
  card_written_off: [
    '{{detail}} is written off, and stays so.',
    'Запчасть {{detail}} списана и останется списанной.',
  ],
  card_deleted: [
    '{{detail}} is deleted, and stays so.',
    'Карточка {{detail}} удалена и останется удалённой.',
  ],
  only_name: [
    'The row has only a name, and becomes a part. If it is a heading, take it out.',
    'В строке только название, и она станет запчастью. Если это заголовок раздела, удалите её.',
  ],
  was_reserved: [
    'Reserved in the old system. It comes in as stock: reserve it again if the buyer is waiting.',
    'Была в резерве в прежней программе. Здесь она в наличии: зарезервируйте заново, если покупатель ждёт.',
  ],
  some_expected: [
    'Those only expected are left out: {{detail}}.',
    'Ожидаемые не загружаются: {{detail}} шт.',
  ],
  balance_kept: [
    'The balance stays as it is, because this customer has a ledger here already.',
    'Баланс не изменён: у этого клиента здесь уже есть движения по балансу.',
  ],
  not_link: [
    'Only links that begin with http:// or https:// are fetched.',
    'Загружаются только ссылки, которые начинаются с http:// или https://.',
  ],
  too_many_photos: [
    'A card holds at most {{detail}} photos.',
    'В карточке не больше {{detail}} фото.',
  ],
  link_private: [
    'The link leads to a private network, which this server may not reach.',
    'Ссылка ведёт в частную сеть, куда серверу обращаться нельзя.',
  ],
  link_unreachable: ['The site did not answer.', 'Сайт не ответил.'],
  link_refused: [
    'The site did not give the photo (HTTP {{detail}}).',
    'Сайт не отдал фото (HTTP {{detail}}).',
  ],
  link_too_large: ['The photo is too large.', 'Фото слишком большое.'],
  link_not_photo: [
    'The link does not lead to a JPEG, PNG or WebP photo.',
    'По ссылке не фото в формате JPEG, PNG или WebP.',
  ],
};

/** The faults of a form that a cell can have. */
const russianFaults: Partial<Record<FaultCode, string>> = {
  required: 'Заполните эту ячейку.',
  too_long: 'Слишком длинно: символов может быть не больше {{limit}}.',
  too_many: 'Значений может быть не больше {{limit}}.',
  too_small: 'Не меньше {{limit}}.',
  too_big: 'Не больше {{limit}}.',
  bad_character: 'Здесь есть символ, который нельзя сохранить.',
  not_whole_number: 'Нужно целое число.',
  not_money: 'Нужна сумма, например 1500 или 1500,50.',
  third_decimal: 'В сумме не больше двух знаков после запятой.',
  money_too_big: 'Сумма слишком велика.',
  taken: 'Код {{value}} уже занят.',
  archived: '«{{value}}» в архиве.',
  shelf_elsewhere: 'Полка {{value}} находится на другом складе.',
};

const isOwn = (cause: Note['cause']): cause is ImportCause => cause in causes;

export function wordNote(
  { outcome, row, column, field = '', value, cause, detail }: Note,
  subject: ImportSubject,
  language: FileLanguage,
): WordedNote {
  const say = (names: Names) => nameIn(language, names);
  const wording: Names = isOwn(cause)
    ? causes[cause]
    : [faultMessages[cause], russianFaults[cause] ?? 'Недопустимое значение.'];
  const filling =
    detail ??
    Object.values(choiceWords[field] ?? {})
      .map(say)
      .join(', ');
  const text = say(wording).replace(/{{\w+}}/, () => String(filling));
  const missing = columnsOf[subject][field]?.names ?? ['', ''];
  return { outcome, row, column: column || say(missing), value, cause, text };
}
