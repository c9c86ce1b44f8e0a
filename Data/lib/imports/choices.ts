import type { Donor } from '../donors/schema';
import type { Item, ItemStatus } from '../items/schema';
import type { Names } from './cells';

type Words<Value> = Record<Value & string, Names>;

export const conditionWords: Words<Item['condition']> = {
  used: ['Used', 'Б/у', 'second-hand', 'бывший в употреблении'],
  new: ['New', 'Новая', 'новый', 'новое', 'нов'],
  contract: ['Contract', 'Контракт', 'контрактная', 'контрактный'],
  defective: ['Defective', 'С дефектом', 'damaged', 'дефект', 'неисправная'],
};

export const sideWords: Words<Item['side']> = {
  left: [
    'Left',
    'Левая',
    'l',
    'lh',
    'л',
    'лев',
    'левый',
    'левое',
    'лево',
    'слева',
  ],
  right: [
    'Right',
    'Правая',
    'r',
    'rh',
    'п',
    'прав',
    'правый',
    'правое',
    'право',
    'справа',
  ],
};

export const frontRearWords: Words<Item['frontRear']> = {
  front: ['Front', 'Передняя', 'f', 'перед', 'передний', 'переднее', 'спереди'],
  rear: [
    'Rear',
    'Задняя',
    'r',
    'b',
    'back',
    'зад',
    'задний',
    'заднее',
    'сзади',
  ],
};

export const statusWords: Words<ItemStatus | 'expected' | 'deleted'> = {
  in_stock: [
    'In stock',
    'В наличии',
    'available',
    'yes',
    'на складе',
    'есть',
    'да',
  ],
  reserved: ['Reserved', 'В резерве', 'резерв', 'бронь'],
  sold: [
    'Sold',
    'Продана',
    'out of stock',
    'no',
    'продано',
    'продан',
    'нет',
    'нет в наличии',
  ],
  written_off: ['Written off', 'Списана', 'списано', 'списан'],
  deleted: ['Deleted', 'Удалена', 'удалено', 'удалён'],
  expected: ['Expected', 'Ожидается', 'on order', 'под заказ', 'в пути'],
};

export const steeringWords: Words<Donor['steering']> = {
  L: ['Left', 'Левый', 'lhd', 'левый руль', 'слева'],
  R: ['Right', 'Правый', 'rhd', 'правый руль', 'справа'],
};

export const driveWords: Words<Donor['drive']> = {
  front: ['Front', 'Передний', 'fd', 'fwd', 'ff'],
  rear: ['Rear', 'Задний', 'bd', 'rwd', 'fr'],
  all: ['All-wheel', 'Полный', '4wd', 'awd', '4x4'],
};

export const gearboxWords: Words<Donor['gearbox']> = {
  manual: ['Manual', 'Механика', 'mt', 'мкпп', 'механическая'],
  automatic: ['Automatic', 'Автомат', 'at', 'auto', 'акпп', 'автоматическая'],
  variator: ['CVT', 'Вариатор'],
  robot: ['Robot', 'Робот', 'amt', 'dsg', 'ркпп'],
};

/** By the field of the column that they fill. */
export const choiceWords: Record<string, Record<string, Names> | undefined> = {
  condition: conditionWords,
  side: sideWords,
  frontRear: frontRearWords,
  status: statusWords,
  steering: steeringWords,
  drive: driveWords,
  gearbox: gearboxWords,
};
