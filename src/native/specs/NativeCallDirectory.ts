import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Each line of `entryLines` is E.164 digits, a tab and a label. When iOS refuses to reload the
   * extension, the rejection's code is the number of the `CXErrorCodeCallDirectoryManagerError`.
   */
  replaceEntries(entryLines: string): Promise<void>;
  isEnabled(): Promise<boolean>;
  openSettings(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('CallDirectory');
