import { TWO_KM_AWAY, YARD_POSITION } from '../../demo/position';
import { useSetting } from '../Setting';
import { chosenPosition, receiver, receivers } from './devLocation';

const axes = [
  ['lat', 'Latitude'],
  ['lng', 'Longitude'],
] as const;

export default function LocationControls() {
  const position = useSetting(chosenPosition);
  return (
    <fieldset>
      <legend>Position</legend>
      <label>
        Receiver
        <select
          value={useSetting(receiver)}
          onChange={({ target }) =>
            receiver.set(target.value as keyof typeof receivers)
          }
        >
          {Object.keys(receivers).map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      {axes.map(([axis, label]) => (
        <label key={axis}>
          {label}
          <input
            type="number"
            step={0.001}
            value={position[axis]}
            onChange={({ target }) =>
              chosenPosition.set({ ...position, [axis]: Number(target.value) })
            }
          />
        </label>
      ))}
      <button onClick={() => chosenPosition.set(YARD_POSITION)}>
        At the yard
      </button>
      <button onClick={() => chosenPosition.set(TWO_KM_AWAY)}>2 km away</button>
    </fieldset>
  );
}
