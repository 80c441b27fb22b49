import type { PostureSource } from '../../src/services/posture';

const BOUNDS = { x: 0, y: 420, width: 673, height: 0 };

function createPostureOver(nativeModule: object | null): PostureSource {
  jest.resetModules();
  require('react-native').NativeModules.Posture = nativeModule;
  return require('../posture').createPosture();
}

test('without the module, as on iOS, the posture is unknown', () => {
  expect(createPostureOver(null).current()).toEqual({ state: 'unknown' });
});

test('the first layout is not missed, and each later one is announced', () => {
  let emit!: (layout: object) => void;
  const posture = createPostureOver({
    onLayout: (listener: typeof emit) => (emit = listener),
    start: () =>
      emit({ fold: { isHalfOpen: true, isHorizontal: true, ...BOUNDS } }),
  });
  expect(posture.current()).toEqual({
    state: 'half-open',
    hinge: { direction: 'horizontal', ...BOUNDS },
  });
  expect(posture.current()).toBe(posture.current());

  const onChange = jest.fn();
  const unsubscribe = posture.subscribe(onChange);
  emit({ fold: { isHalfOpen: false, isHorizontal: false, ...BOUNDS } });
  expect(posture.current()).toMatchObject({
    state: 'flat',
    hinge: { direction: 'vertical' },
  });
  unsubscribe();
  emit({});
  expect(posture.current()).toEqual({ state: 'unknown' });
  expect(onChange).toHaveBeenCalledTimes(1);
});
