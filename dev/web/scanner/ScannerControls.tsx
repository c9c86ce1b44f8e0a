import { useState } from 'react';

import { useSetting } from '../Setting';
import { isCameraReal, standIn } from './devScanner';

const cameras = {
  working: 'Stand-in',
  denied: 'Permission denied',
  missing: 'No camera',
  real: 'Real camera',
};

const IN_VIEW_MS = 600;

function chooseCamera(name: keyof typeof cameras) {
  isCameraReal.set(name === 'real');
  standIn.problem.set(name === 'real' || name === 'working' ? undefined : name);
}

function showToCamera(code: string) {
  standIn.tagInView.set(code);
  setTimeout(() => standIn.tagInView.set(''), IN_VIEW_MS);
}

export default function ScannerControls() {
  const [code, setCode] = useState('A100');
  const isReal = useSetting(isCameraReal);
  const problem = useSetting(standIn.problem);
  return (
    <fieldset>
      <legend>Scanner</legend>
      <label>
        Camera
        <select
          value={isReal ? 'real' : (problem ?? 'working')}
          onChange={({ target }) =>
            chooseCamera(target.value as keyof typeof cameras)
          }
        >
          {Object.entries(cameras).map(([name, label]) => (
            <option key={name} value={name}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <label>
        Code
        <input value={code} onChange={({ target }) => setCode(target.value)} />
      </label>
      <button disabled={isReal || !code} onClick={() => showToCamera(code)}>
        Show to camera
      </button>
      <button disabled={!code} onClick={() => standIn.handScan.set(code)}>
        Hand scan
      </button>
    </fieldset>
  );
}
