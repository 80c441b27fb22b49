import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  /** Starts the events. A second call does nothing. */
  start(): void;
  readonly onUnplugged: CodegenTypes.EventEmitter<void>;
}

/** Null on iOS, where the audio library reports the change of route. */
export default TurboModuleRegistry.get<Spec>('Headphones');
