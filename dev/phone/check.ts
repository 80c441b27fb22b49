/** What can be checked of the phone apps without their SDKs. Arguments choose checks by name. */
import { messageOf } from '../../src/common/errors';
import { compareWithNode } from '../hermes/compareWithNode';
import { checkAndroidProject } from './checks/androidProject';
import { checkAutolinking } from './checks/autolinking';
import { checkBundle } from './checks/bundle';
import { checkCodegen } from './checks/codegen';
import { checkIosProject } from './checks/iosProject';
import { checkKotlin } from './checks/kotlin';
import { checkOnnxRuntime } from './checks/onnxRuntime';
import { checkWorklets } from './checks/worklets';
import { PLATFORMS, projectFiles } from './command';
import type { Problems } from './problems';

const CHECKS: Record<string, () => Problems | Promise<Problems>> = {
  'android-project': checkAndroidProject,
  'ios-project': checkIosProject,
  kotlin: checkKotlin,
  'onnx-runtime': checkOnnxRuntime,
  autolinking: () => PLATFORMS.flatMap(checkAutolinking),
  codegen: checkCodegen,
  worklets: () =>
    checkWorklets(projectFiles('src/*.ts', 'src/*.tsx', ':!src/*/__tests__/*')),
  hermes: compareWithNode,
  'android-bundle': () => checkBundle('android'),
  'ios-bundle': () => checkBundle('ios'),
};

async function problemsOf(name: string): Promise<Problems> {
  if (!(name in CHECKS)) {
    return [`The checks are ${Object.keys(CHECKS).join(', ')}.`];
  }
  try {
    return await CHECKS[name]();
  } catch (error) {
    return [messageOf(error)];
  }
}

async function main(chosen: string[]): Promise<void> {
  for (const name of chosen.length > 0 ? chosen : Object.keys(CHECKS)) {
    const problems = await problemsOf(name);
    console.log(`${problems.length === 0 ? 'pass' : 'FAIL'}  ${name}`);
    for (const problem of problems) {
      console.log(`      ${problem}`);
      process.exitCode = 1;
    }
  }
}

void main(process.argv.slice(2));
