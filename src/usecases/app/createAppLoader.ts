import type { HttpTransport } from '../../api/createHttpClient';
import type { DeviceServices } from '../../services/DeviceServices';
import type { AppDependencies } from '../AppDependencies';
import { initializeApp } from './initializeApp';

export type AppLoader = () => Promise<AppDependencies>;

/**
 * The UI and the headless task can share one JavaScript runtime, and must then share one database
 * connection and its locks. The loader initializes once, and again only after a failure.
 */
export function createAppLoader(
  services: DeviceServices,
  transport: HttpTransport,
): AppLoader {
  let initialization: Promise<AppDependencies> | undefined;
  return () => {
    initialization ??= initializeApp(services, transport).catch(
      (error: unknown) => {
        initialization = undefined;
        services.reportError(error);
        throw error;
      },
    );
    return initialization;
  };
}
