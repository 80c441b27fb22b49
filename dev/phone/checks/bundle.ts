import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { SourceMap, type SourceMapping } from 'node:module';
import { relative } from 'node:path';
import { OUTPUT, run, type Platform } from '../command';
import type { Problems } from '../problems';
import { findMissingGlobals } from './missingGlobals';
import { isNeverReached } from './unreachedGlobals';

const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
const NOT_FOR_RELEASE = /^(dev|test|jest)\/|^(src|device)\/.*__tests__/;

/** Builds the release bundle and its bytecode as Gradle and Xcode do, then reads it. */
export function checkBundle(platform: Platform): Problems {
  const bundle = `${OUTPUT}/${platform}.js`;
  const bytecode = `${OUTPUT}/${platform}.hbc`;
  mkdirSync(OUTPUT, { recursive: true });
  run('react-native', [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--max-workers=1',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${OUTPUT}/${platform}`,
  ]);
  run(HERMESC, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecode,
    bundle,
  ]);
  console.log(
    `      ${bytecode}: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB`,
  );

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
