/** A screen presents one modal. One that is mounted beside it is never shown, even later. */
import {
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

let isPresenting = false;

function MockModal({ children }: PropsWithChildren): ReactNode {
  const [isShown, setShown] = useState(false);
  useLayoutEffect(() => {
    if (!isPresenting) {
      isPresenting = true;
      setShown(true);
      return () => {
        isPresenting = false;
      };
    }
  }, []);
  return isShown && children;
}

jest.mock('react-native/Libraries/Modal/Modal', () => ({ default: MockModal }));
