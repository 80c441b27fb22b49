import path from 'node:path';
import { messageOf } from '../../src/common/errors';

/** A failure is printed without its stack, and the exit code is 1. */
export function runTool(main: (args: string[]) => Promise<void>): void {
  main(process.argv.slice(2)).catch((error: unknown) => {
    console.error(messageOf(error));
    process.exitCode = 1;
  });
}

/** npm runs a script in the project's root, wherever the user typed the command. */
export function resolveArgument(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}
