import { mkdirSync } from 'node:fs';
import { OUTPUT, run, type Platform } from './command';

const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

/** Builds the release bundle and its bytecode as Gradle and Xcode do, and gives their paths. */
export function buildBundle(platform: Platform): {
  bundle: string;
  bytecode: string;
} {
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
  return { bundle, bytecode };
}
