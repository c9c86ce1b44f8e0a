import { readdirSync } from 'node:fs';

import { inRoot, matches, read } from './files';

// What the app's own code expects of both native projects.
export const APP_ID = 'app.unbolt';
export const APP_NAME = JSON.parse(read('App/app.json')).name;

export const [linkScheme] = matches(
  'App/app/navigation/linking.ts',
  /prefixes: \['(\w+):/g,
);

export function permissionsAsked(system) {
  const asking = new RegExp(`PERMISSIONS\\.${system}\\.(\\w+)`, 'g');
  const names = readdirSync(inRoot('App/native')).flatMap(file =>
    matches(`App/native/${file}`, asking),
  );
  return [...new Set(names)].sort();
}
