import axios, {
  isAxiosError,
  type AxiosInstance,
  type CreateAxiosDefaults,
} from 'axios';
import { classifyHttpFailure } from './BackendError';

const REQUEST_TIMEOUT_MS = 10_000;

/** Where requests go. Tests pass an `adapter` in place of the network. */
export type HttpTransport = Pick<CreateAxiosDefaults, 'baseURL' | 'adapter'>;

export interface HttpClientOptions {
  transport: HttpTransport;
  getToken: () => string | null;
  onUnauthorized: () => void;
}

/** Returns an axios instance that sends the session token and rejects with a BackendError. */
export function createHttpClient({
  transport,
  getToken,
  onUnauthorized,
}: HttpClientOptions): AxiosInstance {
  const http = axios.create({ ...transport, timeout: REQUEST_TIMEOUT_MS });

  http.interceptors.request.use(config => {
    const token = getToken();
    if (token) {
      config.headers.setAuthorization(`Bearer ${token}`);
    }
    return config;
  });

  http.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error)) {
      throw error;
    }
    const backendError = classifyHttpFailure(error);
    // A late answer to an earlier session's request must not end the current session.
    if (
      backendError.kind === 'unauthorized' &&
      error.config?.headers.Authorization === `Bearer ${getToken()}`
    ) {
      onUnauthorized();
    }
    throw backendError;
  });

  return http;
}
