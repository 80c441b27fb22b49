/**
 * The files in this folder stand where the libraries' native code would, under
 * their real JavaScript. A test imports one before the adapter that needs it.
 */
import { Platform } from 'react-native';

type Os = 'android' | 'ios';

export function describeOn(os: Os, tests: (os: Os) => void): void {
  describe(`on ${os}`, () => {
    beforeEach(() => {
      Platform.OS = os;
    });
    tests(os);
  });
}

export function describeOnBoth(tests: (os: Os) => void): void {
  describeOn('android', tests);
  describeOn('ios', tests);
}

/** A native promise settles in a later task. */
export function nextTask(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
