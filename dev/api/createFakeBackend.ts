import {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import { z } from 'zod';
import { FakeAccount } from './FakeAccount';
import {
  handleAccountRequest,
  type FakeRequest,
  type FakeResponse,
} from './handleAccountRequest';

/** A status code, a timeout before the request takes effect, or a timeout after it. */
type BackendFault = number | 'timeout' | 'dropResponse';

export interface FakeBackend {
  adapter: AxiosAdapter;
  requests: FakeRequest[];
  /** Creates the account on first use. Its token is its email address, and any code signs in. */
  getAccount(email: string): FakeAccount;
  /** Selects each request's fault. It can also delay a request by returning a promise. */
  selectFault: (
    request: FakeRequest,
  ) => BackendFault | undefined | Promise<BackendFault | undefined>;
  failNext(fault: BackendFault, linePattern?: RegExp): void;
}

const valuesSchema = z.record(z.string(), z.unknown()).default({});

function parseRequest({
  method = '',
  url = '',
  params,
  data,
}: InternalAxiosRequestConfig<unknown>): FakeRequest {
  const body: unknown = typeof data === 'string' ? JSON.parse(data) : undefined;
  return {
    line: `${method.toUpperCase()} ${url}`,
    values: { ...valuesSchema.parse(params), ...valuesSchema.parse(body) },
  };
}

/** The server's routes in memory, for app tests. It stores what it receives and applies no business rule. */
export function createFakeBackend(getNow: () => Date): FakeBackend {
  const accountsByEmail = new Map<string, FakeAccount>();

  function handleRequest(request: FakeRequest, token: string): FakeResponse {
    if (request.line === 'POST /auth/code') {
      return { status: 204 };
    }
    if (request.line === 'POST /auth/verify') {
      const email = String(request.values.email);
      return {
        status: 200,
        body: {
          token: email,
          account: backend.getAccount(email).buildAccount(getNow()),
        },
      };
    }
    const account = accountsByEmail.get(token);
    return account
      ? handleAccountRequest(account, request, getNow())
      : { status: 401 };
  }

  const backend: FakeBackend = {
    requests: [],
    selectFault: () => undefined,
    getAccount(email) {
      const account =
        accountsByEmail.get(email) ?? new FakeAccount(email, getNow());
      accountsByEmail.set(email, account);
      return account;
    },
    failNext(fault, linePattern = /./) {
      const selectOtherFault = backend.selectFault;
      let isUsed = false;
      backend.selectFault = request => {
        if (isUsed || !linePattern.test(request.line)) {
          return selectOtherFault(request);
        }
        isUsed = true;
        return fault;
      };
    },
    async adapter(config) {
      const request = parseRequest(config);
      backend.requests.push(request);
      const fault = await backend.selectFault(request);
      if (fault === 'timeout') {
        throw new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT, config);
      }
      const token = String(config.headers.get('Authorization')).replace(
        'Bearer ',
        '',
      );
      const { status, body = null } =
        typeof fault === 'number'
          ? { status: fault }
          : handleRequest(request, token);
      if (fault === 'dropResponse') {
        throw new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT, config);
      }

      const response = { status, statusText: '', headers: {}, config };
      if (status >= 400) {
        const error = {
          code: 'fake',
          message: `The fake backend returned status ${status}.`,
        };
        throw new AxiosError(
          error.message,
          AxiosError.ERR_BAD_RESPONSE,
          config,
          undefined,
          { ...response, data: { error } },
        );
      }
      return { ...response, data: JSON.stringify(body) };
    },
  };
  return backend;
}
