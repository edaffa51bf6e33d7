import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

export const DEPLOYMENT = join('server', 'system-tests', 'deployment');

// The node:test files at a path. The deployment tests need system packages, so
// they are found only when their own folder is named.
export const testsIn = path =>
  statSync(path).isFile()
    ? [path]
    : readdirSync(path, { recursive: true })
        .map(file => join(path, file))
        .filter(file => file.endsWith('.test.js'))
        .filter(file => !file.includes(DEPLOYMENT) || path.includes(DEPLOYMENT))
        .sort();
