import { projectFiles, run } from '../command';
import type { Problems } from '../problems';

/** Syntax only: types would need the Android SDK. ktlint exits with its findings. */
export function checkKotlin(): Problems {
  run('ktlint', ['--relative', ...projectFiles('android/*.kt')]);
  return [];
}
