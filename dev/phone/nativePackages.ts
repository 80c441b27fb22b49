import { existsSync } from 'node:fs';
import { dependencies } from '../../package.json';

export const NATIVE_PACKAGES = Object.keys(dependencies).filter(name =>
  existsSync(`node_modules/${name}/android/src`),
);
