import type { DonorFields } from '@unbolt/data/donors/schema';

// prettier-ignore
const rows = [
  ['Toyota', 'Camry', 'XV40', 'ACV40', '2AZ-FE', 2008, 'Silver', '1F7', 'L', 'front', 'automatic', 'Comfort'],
  ['Toyota', 'Corolla Fielder', 'E140', 'NZE141', '1NZ-FE', 2009, 'White', '040', 'R', 'front', 'variator', 'X G Edition'],
  ['Nissan', 'X-Trail', 'T31', 'NT31', 'MR20DE', 2010, 'Black', 'G41', 'R', 'all', 'variator', '20X'],
  ['Honda', 'Fit', 'GE', 'GE6', 'L13A', 2011, 'Blue', 'B548P', 'R', 'front', 'variator', 'G Smart Selection'],
  ['Subaru', 'Forester', 'SH', 'SH5', 'EJ204', 2008, 'Grey', '61K', 'R', 'all', 'manual', '2.0 XS'],
  ['Mazda', 'Demio', 'DE', 'DE3FS', 'ZJ-VE', 2010, 'Green', '36A', 'R', 'front', 'automatic', '13C'],
  ['Toyota', 'Prius', 'XW30', 'ZVW30', '2ZR-FXE', 2012, 'Pearl white', '070', 'R', 'front', 'variator', 'S Touring'],
  ['Mitsubishi', 'Outlander', 'CW', 'CW5W', '4B12', 2007, 'Red', 'P26', 'R', 'all', 'variator', '24G'],
  ['Nissan', 'Note', 'E12', 'E12', 'HR12DE', 2014, 'Silver', 'K23', 'R', 'front', 'variator', 'X'],
  ['Honda', 'CR-V', 'RE', 'RE4', 'K24A', 2008, 'Black', 'B92P', 'R', 'all', 'automatic', 'ZX'],
  ['Toyota', 'Camry', 'XV40', 'ACV40', '2AZ-FE', 2010, 'Black', '202', 'L', 'front', 'automatic', 'Prestige'],
  ['Toyota', 'Land Cruiser Prado', 'J120', 'TRJ120', '2TR-FE', 2006, 'Beige', '4R4', 'R', 'all', 'automatic', 'TX Limited'],
] as const;

export const cars = rows.map(row => {
  const [make, model, generation, body, engine, year, ...looks] = row;
  const [color, paintCode, steering, drive, gearbox, trim] = looks;
  return {
    ...{ make, model, generation, body, engine, year },
    ...{ color, paintCode, steering, drive, gearbox, trim },
  } satisfies Partial<DonorFields>;
});
