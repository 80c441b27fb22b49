import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/** Bounds are in dp from the window's top left. */
export type Fold = {
  isHalfOpen: boolean;
  isHorizontal: boolean;
  x: number;
  y: number;
  width: number;
  height: number;
};

type WindowLayout = { fold?: Fold };

export interface Spec extends TurboModule {
  /** Native code waits for this: emitting before JS holds the module crashes. */
  start(): void;
  readonly onLayout: CodegenTypes.EventEmitter<WindowLayout>;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('Posture');
