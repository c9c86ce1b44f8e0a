import { ends, type ItemFields, sides } from '@unbolt/data/items/schema';

type Position = Partial<Pick<ItemFields, 'side' | 'frontRear'>>;

const one: Position[] = [{}];
const front: Position[] = [{ frontRear: 'front' }];
const rear: Position[] = [{ frontRear: 'rear' }];
const bothEnds: Position[] = ends.map(frontRear => ({ frontRear }));
const pairs = (positions: Position[]) =>
  positions.flatMap(position => sides.map(side => ({ ...position, side })));

/** Name, catalogue group, usual price in roubles, places on a car, and supplier. */
const rows: [string, string, number, Position[], string?][] = [
  ['Headlight', '81110', 9500, pairs(front), 'Koito'],
  ['Tail light', '81550', 4200, pairs(rear), 'Stanley'],
  ['Fog light', '81210', 2400, pairs(front), 'Koito'],
  ['Door', '67001', 12000, pairs(bothEnds)],
  ['Door mirror', '87910', 4500, pairs(front), 'Murakami'],
  ['Window regulator', '69810', 2200, pairs(bothEnds), 'Aisin'],
  ['Fender', '53801', 6500, pairs(front)],
  ['Bumper', '52119', 11000, bothEnds],
  ['Hood', '53301', 14000, front],
  ['Trunk lid', '64401', 12500, rear],
  ['Radiator grille', '53101', 3800, front],
  ['Engine', '19000', 85000, one],
  ['Gearbox', '30500', 48000, one, 'Aisin'],
  ['Alternator', '27060', 6000, one, 'Denso'],
  ['Starter', '28100', 4500, one, 'Denso'],
  ['Ignition coil', '90919', 1500, one, 'Denso'],
  ['Throttle body', '22030', 4800, one, 'Aisan'],
  ['Intake manifold', '17120', 3200, one],
  ['Fuel pump', '77020', 4300, one, 'Denso'],
  ['Engine mount', '12305', 2100, pairs(one)],
  ['Engine control unit', '89661', 5500, one, 'Denso'],
  ['Radiator', '16400', 5800, front, 'Koyorad'],
  ['Cooling fan', '16363', 3400, front, 'Denso'],
  ['A/C compressor', '88310', 9000, one, 'Sanden'],
  ['Heater blower', '87103', 2900, one, 'Denso'],
  ['Shock absorber', '48510', 3600, pairs(bothEnds), 'KYB'],
  ['Control arm', '48068', 2700, pairs(front)],
  ['Wheel hub', '43502', 3100, pairs(bothEnds), 'NSK'],
  ['Brake caliper', '47730', 2800, pairs(bothEnds), 'Akebono'],
  ['ABS unit', '44050', 6200, one, 'Advics'],
  ['Drive shaft', '43410', 5200, pairs(front), 'NTN'],
  ['Steering rack', '45510', 11500, front, 'JTEKT'],
  ['Steering wheel', '45100', 3500, one],
  ['Instrument cluster', '83800', 3900, one, 'Yazaki'],
  ['Seat belt', '73210', 1700, pairs(front), 'Tokai Rika'],
  ['Wiper motor', '85110', 1900, bothEnds, 'Asmo'],
];

/** Everything that can come off one car. */
export const partTypes = rows.flatMap(
  ([name, group, roubles, positions, supplier]) =>
    positions.map((position, index) => ({
      name,
      group: String(Number(group) + index * 10),
      roubles,
      position,
      supplier,
    })),
);
export type PartType = (typeof partTypes)[number];
