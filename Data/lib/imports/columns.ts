import * as z from 'zod';

import { commentText } from '../comments/schema';
import { customerFields as customer } from '../customers/schema';
import { donorFields as donor } from '../donors/schema';
import { code, text } from '../fields';
import { itemFields as item } from '../items/schema';
import { type FileLanguage, MAX_PAGE } from '../route';
import { warehouseFields } from '../warehouses/schema';
import {
  asCode,
  asCodes,
  asLine,
  asLines,
  asLinks,
  asMoney,
  asOneOf,
  asText,
  asWhole,
  asYears,
  type Names,
} from './cells';
import * as words from './choices';
import { column, type Columns } from './Column';
import type { ImportSubject } from './schema';

/** One page of search holds all the copies of a code. */
export const MAX_QUANTITY = MAX_PAGE;
const quantity = z.int().min(0).max(MAX_QUANTITY);

const carColumns = {
  make: column(
    'Make|Марка|car make|марка авто|марка автомобиля|марка донора',
    asLine,
    donor.make,
  ),
  model: column(
    'Model|Модель|car model|модель авто|модель автомобиля|модель донора',
    asLine,
    donor.model,
  ),
  generation: column(
    'Generation|Поколение|поколение донора',
    asLine,
    donor.generation,
  ),
  body: column('Body|Кузов|chassis|кузов донора', asLine, donor.body),
  engine: column('Engine|Двигатель|двигатель донора|двс', asLine, donor.engine),
};
const YEAR = 'Year|Год|years|год выпуска|годы';

const photos = column(
  'Photos|Фото|photo|photo links|photo urls|images|image|pictures|фотография|фотографии|ссылки на фото|изображения|превью',
  asLinks,
);

/** Bazon has these for each warehouse, under headers such as "Ангар (свободно)". */
export const stockColumns = {
  free: column('Available|Свободно', asWhole, quantity),
  reserved: column('Reserved|Резерв|в резерве', asWhole, quantity),
  expected: column('Expected|Ожидается', asWhole, z.int().min(0)),
};

export const itemColumns = {
  article: column(
    'Article|Артикул|номер товара|внутренний артикул|код товара|sku|stock number|stock no|item code|арт|code|код',
    asCode,
    code,
  ),
  name: column(
    'Name|Наименование|part name|part|item name|item|title|product|наименование товара|наименование запчасти|запчасть|название|название запчасти|деталь|товар|номенклатура',
    asLine,
    item.name,
  ),
  oemNumber: column(
    'OEM number|Номер производителя|oem|oem no|manufacturer number|part number|part no|oem номер|номер oem|оем|номер детали|номер запчасти|каталожный номер|оригинальный номер|номер',
    asCode,
    item.oemNumber,
  ),
  crossNumbers: column(
    'Cross numbers|Кросс-номера|cross|cross references|кросс|кроссы|кросс-номер|аналоги|номера замен',
    asCodes,
    item.crossNumbers,
  ),
  maker: column(
    'Maker|Производитель|manufacturer|brand|бренд',
    asLine,
    item.maker,
  ),
  marking: column('Marking|Маркировка', asLine, item.marking),
  condition: column(
    'Condition|Состояние|new/used|новый/б.у.',
    asOneOf(words.conditionWords),
  ),
  side: column(
    'Side|Сторона|left/right|l-r|левый/правый|лев/прав|лево/право',
    asOneOf(words.sideWords),
  ),
  frontRear: column(
    'Front/rear|Перед/зад|f-r|front or rear|передний/задний',
    asOneOf(words.frontRearWords),
  ),
  applicability: column(
    'Applicability|Применимость|fits|применяемость',
    asLines,
    item.applicability,
  ),
  donor: column(
    'Donor|Донор|donor number|donor no|номер донора',
    asCode,
    donor.number,
  ),
  ...carColumns,
  year: column(YEAR, asYears, text(60)),
  warehouse: column('Warehouse|Склад', asLine, warehouseFields.name),
  shelf: column(
    'Shelf|Полка|shelf code|bin|location|секция|ячейка|стеллаж|место хранения|место',
    asCode,
    code,
  ),
  price: column(
    'Price|Цена|sale price|selling price|цена продажи|розничная цена',
    asMoney,
  ),
  cost: column(
    'Cost|Себестоимость|purchase price|закупочная цена|цена закупки|закупка|закуп',
    asMoney,
  ),
  installPrice: column(
    'Installation price|Цена установки|installation|install price|установка',
    asMoney,
  ),
  dromPrice: column(
    'Drom price|Цена на Дроме|price drom|цена дром|цена drom',
    asMoney,
  ),
  avitoPrice: column(
    'Avito price|Цена на Авито|price avito|цена авито|цена avito',
    asMoney,
  ),
  yandexPrice: column(
    'Yandex price|Цена на Яндексе|price yandex|цена яндекс|цена яндекс маркет',
    asMoney,
  ),
  textBlock: column(
    'Text block|Текстовый блок|description|описание',
    asText,
    item.textBlock,
  ),
  exportGroup: column('Export group|Группа выгрузки', asLine, item.exportGroup),
  comment: column(
    'Comment|Комментарий|comments|примечание',
    asText,
    commentText,
  ),
  note: column('Note|Заметка|notes|заметки', asText, commentText),
  photos,
  status: column(
    'Status|Статус|availability|наличие',
    asOneOf(words.statusWords),
  ),
  quantity: column('Quantity|Количество|qty|кол-во|остаток', asWhole, quantity),
  ...stockColumns,
};

export const donorColumns = {
  number: column(
    'Number|Номер|donor number|donor|номер донора|донор',
    asCode,
    donor.number,
  ),
  ...carColumns,
  year: column(YEAR, asWhole, donor.year),
  plate: column(
    'Plate|Госномер|registration|number plate',
    asCode,
    donor.plate,
  ),
  vin: column(
    'VIN|VIN|frame number|вин|vin-код|номер кузова|номер рамы',
    asCode,
    donor.vin,
  ),
  color: column('Colour|Цвет|color', asLine, donor.color),
  paintCode: column('Paint code|Код краски|код цвета', asCode, donor.paintCode),
  steering: column('Steering|Руль|steering side', asOneOf(words.steeringWords)),
  drive: column('Drive|Привод', asOneOf(words.driveWords)),
  gearbox: column(
    'Gearbox|КПП|transmission|тип кпп|коробка|коробка передач',
    asOneOf(words.gearboxWords),
  ),
  mileageKm: column(
    'Mileage|Пробег|mileage km|пробег км',
    asWhole,
    donor.mileageKm,
  ),
  trim: column('Trim|Комплектация', asLine, donor.trim),
  comment: column(
    'Comment|Комментарий|description|описание',
    asText,
    donor.comment,
  ),
  note: column('Note|Заметка|notes|примечание', asText, donor.note),
  purchaseCost: column(
    'Purchase cost|Стоимость|purchase price|cost|цена покупки|стоимость покупки|себестоимость',
    asMoney,
  ),
  photos,
};

export const customerColumns = {
  name: column(
    'Name|Имя|customer|customer name|client|full name|фио|клиент|имя клиента|покупатель|контрагент|наименование|название',
    asLine,
    customer.name,
  ),
  phone: column(
    'Phone|Телефон|phone number|telephone|mobile|tel|тел|номер телефона',
    asCode,
    customer.phone,
  ),
  email: column(
    'Email|Почта|mail|эл. почта|электронная почта',
    asLine,
    customer.email,
  ),
  car: column('Car|Автомобиль|vehicle|авто|машина', asLine, customer.car),
  note: column(
    'Note|Заметка|notes|comment|комментарий|примечание',
    asText,
    customer.note,
  ),
  balance: column(
    'Balance|Баланс|opening balance|deposit|начальный баланс|остаток|аванс|предоплата',
    asMoney,
  ),
};

export const columnsOf: Record<ImportSubject, Columns> = {
  items: itemColumns,
  donors: donorColumns,
  customers: customerColumns,
};

/** The one spelling that Unbolt itself writes, of a header or of a choice. */
export const nameIn = (language: FileLanguage, [en, ru]: Names) =>
  language === 'ru' ? ru : en;
