import type { documents as english } from '../en/documents';
import type { Translation } from '../Translation';

export const documents: Translation<typeof english> = {
  title: 'Документы',
  document: 'Документ',
  new: 'Новый документ',
  numbered: '{{name}} №{{number}}',
  empty: 'Документов пока нет',
  emptyHint:
    'Отсканируйте детали в документ и проведите его, чтобы изменить остатки.',
  type: 'Вид',
  toWarehouse: 'На склад',
  types: {
    write_off: {
      name: 'Списание',
      new: 'Новое списание',
      hint: 'Списание убирает из остатков сломанные или потерянные детали.',
      cancelText: 'Детали вернутся в остатки, на прежние полки.',
    },
    transfer: {
      name: 'Перемещение',
      new: 'Новое перемещение',
      hint: 'Перемещение переводит детали на другой склад, где их нужно разложить по полкам.',
      cancelText: 'Детали вернутся на прежние склады и полки.',
    },
    return: {
      name: 'Возврат',
      new: 'Новый возврат',
      hint: 'Возврат ставит проданные детали обратно на полки. Деньги за деталь выплачивают в её сделке.',
      cancelText:
        'Детали снова станут проданными, и выплата за них не понадобится.',
    },
  },
  statusLabel: 'Статус',
  status: { draft: 'Черновик', posted: 'Проведён', cancelled: 'Отменён' },
  reason: 'Причина',
  author: 'Автор',
  createdAt: 'Создан',
  postedAt: 'Время проведения',
  cancelledAt: 'Время отмены',
  fromDeal: 'Возврат деталей по сделке №{{number}}',
  whichParts: 'Какие детали вернули',
  removePart: 'Убрать из документа',
  post: 'Провести',
  saveDraft: 'Сохранить черновик',
  drop: 'Отменить черновик',
  dropText: 'Остатки не изменятся. Черновик останется в списке как отменённый.',
  cancel: 'Отменить документ',
  keep: 'Оставить',
};
