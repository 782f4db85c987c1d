import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** While enabled, both volume keys emit `onPress` and do not change the volume. */
  setEnabled: (isEnabled: boolean) => void;
  readonly onPress: CodegenTypes.EventEmitter<void>;
}

/** Implemented by VolumeKeysModule.kt. Null on iOS: codegen skips names that end in "Android". */
export const NativeVolumeKeysAndroid = TurboModuleRegistry.get<Spec>('VolumeKeysAndroid');
