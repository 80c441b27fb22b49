import { execFileSync } from 'node:child_process';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Where the checks leave what they build. */
export const OUTPUT = 'build/phone';

/** Gives the command's output, or throws with it. */
export function run(command: string, args: string[]): string {
  try {
    return execFileSync(command, args, {
      encoding: 'utf8',
      stdio: 'pipe',
      maxBuffer: Infinity,
    });
  } catch (error) {
    const { message, stdout } = error as Error & { stdout: string | null };
    throw new Error(`${message}\n${stdout ?? ''}`);
  }
}

/** The project's own files, without anything that a build left beside them. */
export function projectFiles(...patterns: string[]): string[] {
  return run('git', [
    'ls-files',
    '--cached',
    '--others',
    '--exclude-standard',
    ...patterns,
  ])
    .split('\n')
    .filter(Boolean);
}
