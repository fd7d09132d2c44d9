import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** The lower-case ISO 3166 code of the SIM's home country. Empty without a SIM. */
  getCountryCode(): string;
}

/** Android only: null on iOS. */
export default TurboModuleRegistry.get<Spec>('SimCard');
