import { run, type Platform } from '../command';
import { NATIVE_PACKAGES } from '../nativePackages';
import { differences, type Problems } from '../problems';

/** expo-modules-core brings it in. */
const IOS_ONLY = ['expo-modules-jsi'];

/** Asks the autolinker what Gradle and CocoaPods will ask it. */
export function checkAutolinking(platform: Platform): Problems {
  const ask = (question: string, about: string): string =>
    run('expo-modules-autolinking', [question, '--json', '--platform', about]);
  const reactNative: { dependencies: object } = JSON.parse(
    ask('react-native-config', platform),
  );
  const expo: { modules: { packageName: string }[] } = JSON.parse(
    ask('resolve', platform === 'ios' ? 'apple' : platform),
  );
  return differences(
    platform,
    [
      ...Object.keys(reactNative.dependencies),
      ...expo.modules.map(({ packageName }) => packageName),
    ],
    platform === 'ios' ? [...NATIVE_PACKAGES, ...IOS_ONLY] : NATIVE_PACKAGES,
  );
}
