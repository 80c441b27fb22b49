/**
 * Runs `guest.ts` in the Hermes command-line VM. That is version 0.12, the last
 * on npm: it is slower than a phone's Hermes, and cannot read files.
 */
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { appendFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { run } from '../phone/command';
import type { Jobs } from './guest';

const HERMES = require.resolve(
  `hermes-engine-cli/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermes`,
);
const CHUNK_BYTES = 2 ** 20;

let guestSource: string | undefined;

function compileGuest(): string {
  const { outputFiles } = buildSync({
    entryPoints: [join(__dirname, 'guest.ts')],
    bundle: true,
    globalName: 'guest',
    target: 'es2019',
    write: false,
  });
  return transformSync(outputFiles[0].text, {
    configFile: false,
    compact: false,
    filename: 'guest.js',
    presets: [
      [
        'module:@react-native/babel-preset',
        { enableBabelRuntime: false, dev: false },
      ],
    ],
  })!.code!;
}

/** Arguments are JSON and byte arrays, and the result is JSON. */
export function runInHermes<Name extends keyof Jobs>(
  job: Name,
  ...args: Parameters<Jobs[Name]>
): Awaited<ReturnType<Jobs[Name]>> {
  const folder = mkdtempSync(join(tmpdir(), 'hermes-'));
  const script = join(folder, 'job.js');
  let arrayCount = 0;

  function attachBytes(_key: string, value: unknown): unknown {
    if (!(value instanceof Uint8Array)) {
      return value;
    }
    appendFileSync(script, `guest.attach(${value.length}, [`);
    for (let at = 0; at < value.length; at += CHUNK_BYTES) {
      const chunk = Buffer.from(value.subarray(at, at + CHUNK_BYTES));
      appendFileSync(script, `${JSON.stringify(chunk.toString('latin1'))},\n`);
    }
    appendFileSync(script, ']);\n');
    return { attachment: arrayCount++ };
  }

  try {
    appendFileSync(script, `${(guestSource ??= compileGuest())}\n`);
    const json = JSON.stringify(args, attachBytes);
    appendFileSync(script, `guest.main('${job}', ${JSON.stringify(json)});`);
    const { result, error } = JSON.parse(run(HERMES, ['-O', '-w', script]));
    if (error) {
      throw new Error(`In Hermes: ${error}`);
    }
    return result;
  } finally {
    rmSync(folder, { recursive: true });
  }
}
