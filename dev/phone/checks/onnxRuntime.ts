import { readFileSync } from 'node:fs';
import { dependencies } from '../../../package.json';
import { unmet, type Problems } from '../problems';

const PACKAGE = 'onnxruntime-react-native';

/** An upgrade must not lose the patch: later runtimes are reported to send telemetry. */
export function checkOnnxRuntime(): Problems {
  const version = dependencies[PACKAGE];
  const gradle = readFileSync(
    `node_modules/${PACKAGE}/android/build.gradle`,
    'utf8',
  );
  const podspec = readFileSync(
    `node_modules/${PACKAGE}/${PACKAGE}.podspec`,
    'utf8',
  );
  return unmet({
    "Android's runtime is pinned": gradle.includes(
      `:onnxruntime-android:${version}@aar`,
    ),
    "iOS's runtime is pinned": podspec.includes(
      `"onnxruntime-c", "${version}"`,
    ),
    'its build avoids VersionNumber, which Gradle 9 removed':
      !gradle.includes('VersionNumber'),
    'it is built for 16 KB pages': gradle.includes('FLEXIBLE_PAGE_SIZES=ON'),
  });
}
