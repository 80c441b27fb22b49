import { readFileSync } from 'node:fs';
import { SourceMap, type SourceMapping } from 'node:module';
import { relative } from 'node:path';
import { buildBundle } from '../buildBundle';
import type { Platform } from '../command';
import type { Problems } from '../problems';
import { findMissingGlobals } from './missingGlobals';
import { isNeverReached } from './unreachedGlobals';

const NOT_FOR_RELEASE = /^(dev|test|jest)\/|^(src|device)\/.*__tests__/;

export function checkBundle(platform: Platform): Problems {
  const { bundle } = buildBundle(platform);
  const map = new SourceMap(JSON.parse(readFileSync(`${bundle}.map`, 'utf8')));
  const strays = map.payload.sources
    .map(source => relative('.', source))
    .filter(source => NOT_FOR_RELEASE.test(source))
    .map(source => `${source} is in the release bundle`);
  const missing = findMissingGlobals(readFileSync(bundle, 'utf8')).flatMap(
    ({ name, line, column }) => {
      const source = relative(
        '.',
        (map.findEntry(line - 1, column) as SourceMapping).originalSource,
      );
      return isNeverReached(source, name)
        ? []
        : `${source} uses ${name}, which React Native lacks`;
    },
  );
  return [...strays, ...new Set(missing)];
}
