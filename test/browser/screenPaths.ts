import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import ts from 'typescript';

const features = join(import.meta.dirname, '../../App/app/features');

function pathsIn(node) {
  if (!ts.isPropertyAssignment(node) || node.name.getText() !== 'path') {
    return node.getChildren().flatMap(pathsIn);
  }
  const screen = node.parent.parent;
  if (
    !ts.isStringLiteral(node.initializer) ||
    !ts.isPropertyAssignment(screen)
  ) {
    throw new Error(`Cannot tell whose URL this is: ${node.getText()}`);
  }
  return [{ name: screen.name.getText(), path: node.initializer.text }];
}

/** Every screen that has a URL. The route tables are parsed, since Node cannot import React Native. */
export const screenPaths = () =>
  readdirSync(features)
    .map(feature => join(features, feature, 'routes.ts'))
    .filter(existsSync)
    .flatMap(file =>
      pathsIn(
        ts.createSourceFile(
          file,
          readFileSync(file, 'utf8'),
          ts.ScriptTarget.Latest,
          true,
        ),
      ),
    );

/** Parameters that the path has no place for go into the query. */
export function urlOf({ name, path }, params = {}) {
  const query = new URLSearchParams(params);
  const segments = path.split('/').flatMap(segment => {
    const key = /^:(\w+)/.exec(segment)?.[1];
    if (!key) return segment;
    query.delete(key);
    if (params[key] || segment.endsWith('?')) return params[key] ?? [];
    throw new Error(`Give ${name} its ${key} in test/support/everyScreen.ts.`);
  });
  return `/${segments.join('/')}${query.size ? `?${query}` : ''}`;
}
