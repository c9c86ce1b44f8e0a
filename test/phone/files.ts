import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const root = path.join(import.meta.dirname, '../..');
export const inRoot = (...parts) => path.join(root, ...parts);
export const read = file => readFileSync(path.resolve(root, file), 'utf8');

export const matches = (file, pattern) =>
  [...read(file).matchAll(pattern)].map(match => match[1]).sort();

export function assertHas(file, ...texts) {
  for (const text of texts) {
    assert(read(file).includes(text), `${file} lacks ${text}`);
  }
}

export function readPng(file) {
  const bytes = readFileSync(inRoot(file));
  assert.equal(bytes.toString('latin1', 12, 16), 'IHDR', `${file} is no PNG`);
  const ALPHA = 4;
  return {
    size: `${bytes.readUInt32BE(16)}x${bytes.readUInt32BE(20)}`,
    hasAlpha: Boolean(bytes[25] & ALPHA),
  };
}
