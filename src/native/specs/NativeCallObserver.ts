import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/** The state of a `CXCall` at one of its changes. */
export type CallEvent = {
  callId: string;
  isOutgoing: boolean;
  hasConnected: boolean;
  hasEnded: boolean;
  observedAtMs: number;
  /** The change happened at an unknown time before `observedAtMs`, while the app was not running. */
  isDelayed: boolean;
};

export type CallSnapshot = {
  /** Oldest first. They survive a restart. */
  events: CallEvent[];
  activeCallIds: string[];
};

export interface Spec extends TurboModule {
  getSnapshot(): Promise<CallSnapshot>;
  deleteEvents(callId: string): Promise<void>;
  /** Emits the id of the call. */
  readonly onCallChanged: CodegenTypes.EventEmitter<string>;
}

/** iOS only: null on Android. */
export default TurboModuleRegistry.get<Spec>('CallObserver');
