import { carTitle } from '@unbolt/data/donors/car';
import { titleWithPosition } from '@unbolt/data/items/position';
import type { Kit } from '@unbolt/data/storefront/shopRoutes';

import { language, words } from '../locales';
import Cover from './Cover';

const labels: Record<string, string> = words.carFields;

const factsOf = (car: Kit['car']) =>
  Object.entries({
    model: carTitle(car),
    generation: car.generation,
    body: car.body,
    engine: car.engine,
    gearbox: car.gearbox && words.gearbox[car.gearbox],
    drive: car.drive && words.drive[car.drive],
    steering: car.steering && words.steering[car.steering],
    color: car.color,
    mileageKm:
      car.mileageKm && `${car.mileageKm.toLocaleString(language)} ${words.km}`,
  } satisfies Record<keyof typeof words.carFields, unknown>).filter(
    ([, value]) => value,
  );

export default function KitDetails({ kit }: { kit: Kit }) {
  return (
    <div className="details">
      {kit.description && (
        <section className="card">
          <h2>{words.about}</h2>
          <p className="typed">{kit.description}</p>
        </section>
      )}
      <section className="card">
        <h2>
          {words.inKit}{' '}
          <span className="quiet">{words.partCount(kit.partCount)}</span>
        </h2>
        <ul className="parts">
          {kit.parts.map((part, index) => (
            <li key={index}>
              <Cover photo={part.cover} width="64px" />
              <div>
                <p>{titleWithPosition(part, word => words.position[word])}</p>
                <p className="quiet">
                  {words.condition[part.condition]}
                  {part.oemNumber && ' · '}
                  <code>{part.oemNumber}</code>
                </p>
              </div>
            </li>
          ))}
        </ul>
      </section>
      <section className="card">
        <h2>{words.car}</h2>
        <dl className="facts">
          {factsOf(kit.car).map(([field, value]) => (
            <div key={field}>
              <dt className="quiet">{labels[field]}</dt>
              <dd>{value}</dd>
            </div>
          ))}
        </dl>
      </section>
    </div>
  );
}
