import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { basename } from 'node:path';
import { OUTPUT, PLATFORMS, projectFiles, run } from '../command';
import type { Problems } from '../problems';

const GENERATED = `${OUTPUT}/codegen`;

/** Generates the specs' native code, and looks for its methods and events in our Kotlin. */
export function checkCodegen(): Problems {
  rmSync(GENERATED, { recursive: true, force: true });
  for (const platform of PLATFORMS) {
    run('react-native', [
      'codegen',
      '--platform',
      platform,
      '--outputPath',
      GENERATED,
    ]);
  }
  const generated = readdirSync(GENERATED, {
    recursive: true,
    encoding: 'utf8',
  });

  return projectFiles('device/specs').flatMap(spec => {
    const name = basename(spec, '.ts').replace(/^Native/, '');
    const javaPath = generated.find(path =>
      path.endsWith(`/Native${name}Spec.java`),
    );
    const [kotlinPath] = projectFiles(`android/*/${name}Module.kt`);
    if (!javaPath || !kotlinPath) {
      return [`${spec} needs both generated code and a Kotlin module`];
    }
    const kotlin = readFileSync(kotlinPath, 'utf8');
    const members = readFileSync(`${GENERATED}/${javaPath}`, 'utf8').matchAll(
      /abstract \w+ (\w+)\(|void (emit\w+)\(/g,
    );
    return [...members]
      .map(([, method, event]) =>
        method ? `override fun ${method}(` : `${event}(`,
      )
      .filter(code => !kotlin.includes(code))
      .map(code => `${kotlinPath} lacks ${code})`);
  });
}
