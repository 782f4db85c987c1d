import { readFileSync } from 'node:fs';
import path from 'node:path';

export function getProjectPath(relativePath) {
  return path.join(__dirname, '../..', relativePath);
}

/** Omits XML comments, so that an entry which is commented out satisfies no assertion. */
export function readProjectFile(relativePath) {
  return readFileSync(getProjectPath(relativePath), 'utf8').replace(/<!--.*?-->/gs, '');
}

/** Returns the first capture group of each match. */
export function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
