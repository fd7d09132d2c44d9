import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** False when the app was built without a Google Maps key. Mounting a map then crashes. */
  hasMapsApiKey(): boolean;
}

export default TurboModuleRegistry.getEnforcing<Spec>('BuildSettings');
