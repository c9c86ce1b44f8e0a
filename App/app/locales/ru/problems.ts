import type { FaultCode } from '@unbolt/data/faults';
import type { ProblemCode } from '@unbolt/data/problemTypes';

export const problems: Record<ProblemCode, string> = {
  malformed_request: 'Не удалось прочитать запрос: {{reason}}',
  company_required: 'Укажите компанию в заголовке X-Company-Id.',
  wrong_credentials: 'Неверная почта, телефон или пароль.',
  session_expired: 'Войдите снова.',
  forbidden: 'Для вашей роли это недоступно.',
  section_disabled: 'Этот раздел отключён в вашей компании.',
  not_found: 'Такой записи нет, или она принадлежит другой компании.',
  not_a_member: 'Вы не сотрудник этой компании.',
  updated_elsewhere: 'Сохранено. Эту карточку изменили и на другом устройстве.',
  too_large: 'Запрос слишком большой.',
  unsupported_media_type: 'Отправьте запрос в формате application/json.',
  too_many_attempts: 'Слишком много попыток. Повторите через {{minutes}} мин.',
  server_fault: 'На сервере произошла ошибка. Повторите попытку.',
  database_unavailable:
    'У сервера нет связи с базой данных. Повторите попытку.',

  invalid_input: 'Некоторые поля заполнены неверно.',
  key_reused: 'Этот Idempotency-Key уже использован для другого запроса.',
  already_a_member: '{{login}} уже работает в этой компании.',
  private_address:
    '{{host}} находится в частной сети, куда этому серверу обращаться нельзя.',

  item_deleted: 'Карточка {{article}} удалена и доступна только для просмотра.',
  item_reserved: 'Деталь {{article}} «{{name}}» в резерве по сделке №{{deal}}.',
  item_sold: 'Деталь {{article}} «{{name}}» продана по сделке №{{deal}}.',
  item_written_off: 'Деталь {{article}} «{{name}}» списана.',
  shelf_not_empty: 'Сначала переместите детали с полки {{code}}.',
  warehouse_not_empty: 'Сначала переместите детали со склада «{{name}}».',
  last_warehouse: 'В компании должен быть хотя бы один склад.',

  deal_changed:
    'Сделка №{{deal}} только что изменилась. Проверьте её и повторите.',
  deal_step_not_allowed: 'Для сделки №{{deal}} этот шаг сейчас недоступен.',
  deal_frozen: 'Сделка №{{deal}} оплачена, изменить её нельзя.',
  deal_empty: 'Сначала добавьте в сделку деталь.',
  deal_archived: 'Сделка №{{deal}} в архиве.',
  deal_not_draft:
    'Чтобы убрать сделку №{{deal}} в архив, верните её в черновик.',
  deal_not_reserved: 'Сделка №{{deal}} не в резерве, поэтому срока у неё нет.',
  deal_not_paid: 'Сделка №{{deal}} не оплачена, поэтому товарного чека нет.',
  deal_needs_customer:
    'Чтобы использовать баланс, укажите клиента в сделке №{{deal}}.',
  deal_has_return:
    'Шаг назад невозможен: по сделке №{{deal}} проведён возврат №{{document}}.',
  nothing_to_undo: 'В сделке №{{deal}} нечего отменять.',
  nothing_to_pay_out: 'По сделке №{{deal}} нет суммы к возврату.',
  undo_needs_manager:
    'Вы можете отменять только свои денежные операции за сегодня. Обратитесь к руководителю.',

  balance_too_low:
    'На балансе клиента «{{name}}» не хватает {{lacking, money}}.',
  balance_spent:
    'Клиент «{{name}}» уже потратил эти деньги: на балансе не хватает {{lacking, money}}.',
  customer_has_balance:
    'На балансе клиента «{{name}}» ещё {{balance, money}}. Сначала выдайте остаток.',

  entry_reversed: 'Эта запись уже сторнирована.',
  entry_is_reversal: 'Сторно отменить нельзя. Добавьте новую запись.',
  entry_of_deal: 'Эту запись можно отменить только в её сделке.',
  entry_of_customer: 'Эту запись можно отменить только в балансе клиента.',
  last_desk: 'В компании должна быть хотя бы одна касса.',
  too_many_rows:
    'Строк в файле может быть не больше {{limit}}. Выберите период покороче.',

  document_empty: 'Сначала добавьте в документ деталь.',
  document_changed:
    'Документ №{{document}} только что изменился. Проверьте его и повторите.',
  document_posted: 'Документ №{{document}} уже проведён.',
  document_cancelled: 'Документ №{{document}} отменён.',
  document_part_changed:
    'Деталь {{article}} «{{name}}» изменилась после проведения документа.',
  transfer_already_there: 'Деталь {{article}} «{{name}}» уже на этом складе.',
  return_not_sold:
    'Деталь {{article}} «{{name}}» не продана, вернуть её нельзя.',
  return_sold_again:
    'Деталь {{article}} «{{name}}» уже продана снова, по сделке №{{deal}}.',
  return_paid_out:
    'Деньги по возврату №{{document}} уже выплачены в сделке №{{deal}}.',
  return_deal_refunded:
    'Деньги по сделке №{{deal}} возвращены полностью, включая возврат №{{document}}.',

  stocktake_not_closed: 'Сначала завершите пересчёт полки {{code}}.',
  stocktake_outdated:
    'У полки {{code}} есть более поздний пересчёт. Откройте его отчёт.',
  stocktake_has_write_off:
    'Эта недостача уже внесена в списание №{{document}}.',
  stocktake_no_shortages:
    'Списывать нечего. Если детали в резерве, сначала снимите резерв.',

  photo_too_large: 'Размер фото не должен превышать {{limit}} МБ.',
  photo_too_many_pixels: 'Разрешение фото не должно превышать {{limit}} Мп.',
  photo_heic: 'Формат HEIC не поддерживается. Сохраните фото в JPEG.',
  photo_wrong_type: 'Этот файл — не фото в формате JPEG, PNG или WebP.',
  photo_broken: 'Фото повреждено, его не удаётся прочитать.',
  too_many_photos: 'В карточке может быть не больше {{limit}} фото.',
  link_expired: 'Срок действия ссылки истёк. Откройте карточку заново.',

  attachment_empty: 'Этот файл пуст.',
  attachment_too_large: 'Размер файла не должен превышать {{limit}} МБ.',
  video_too_long: 'Видео должно быть не длиннее {{limit}} минут.',

  no_labels: 'Нет этикеток для печати.',
  too_many_labels: 'За один раз можно напечатать не больше {{limit}} этикеток.',
};

export const faults: Record<FaultCode, string> = {
  required: 'Заполните это поле.',
  invalid: 'Недопустимое значение.',
  unknown_field: 'Такого поля нет.',
  read_only: 'Это нельзя изменить.',
  too_short: 'Символов должно быть не меньше {{limit}}.',
  too_long: 'Символов должно быть не больше {{limit}}.',
  too_many: 'Записей должно быть не больше {{limit}}.',
  too_small: 'Не меньше {{limit}}.',
  too_big: 'Не больше {{limit}}.',
  bad_character: 'Здесь есть символ, который нельзя сохранить.',
  not_number: 'Введите число.',
  not_whole_number: 'Введите целое число.',
  not_money: 'Введите сумму, например 1500 или 1500.50.',
  third_decimal: 'В сумме может быть не больше двух знаков после запятой.',
  money_too_big: 'Слишком большая сумма.',
  money_zero: 'Введите сумму больше нуля.',
  taken: '{{value}} уже используется.',
  archived: '«{{value}}» в архиве.',
  shelf_elsewhere: 'Полка {{value}} находится на другом складе.',
  range_mismatch: 'Коды должны различаться только числом, как S-01 и S-40.',
  range_backwards: 'Конец не может быть раньше начала.',
  range_too_long: 'Дней в периоде должно быть не больше {{limit}}.',
  in_the_past: 'Выберите время в будущем.',
  not_email: 'Введите адрес почты, например name@example.com.',
  not_login: 'Введите почту или телефон с кодом страны.',
  not_time_zone: 'Введите часовой пояс IANA, например Europe/Moscow.',
  not_currency: 'Введите трёхбуквенный код валюты, например RUB.',
};
