/** Fails if the source map at the path in the first argument lists development or test code. */
import { readFileSync } from 'node:fs';

import { ROOT_DIRECTORY } from './serverEnvironment';

const DEVELOPMENT_SOURCE = /^(dev|e2e|test)\/|^src\/.*\.test\.tsx?$/;

const [sourceMapPath = ''] = process.argv.slice(2);
const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
const relativePaths = sources.map(source => source.replace(ROOT_DIRECTORY, '').replace(/^\//, ''));

// Without this, a change in the format of the paths would let every bundle pass.
if (!relativePaths.includes('index.ts')) {
  throw new Error(`${sourceMapPath} does not list the entry point index.ts`);
}
const developmentPaths = relativePaths.filter(source => DEVELOPMENT_SOURCE.test(source));
if (developmentPaths.length > 0) {
  throw new Error(`The bundle contains development modules: ${developmentPaths.join(', ')}`);
}
