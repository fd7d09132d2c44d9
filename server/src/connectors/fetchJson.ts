import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { CrmError } from './CrmError.ts';

const TIMEOUT_MS = 60_000;

// These failures happen before any byte of the request has been sent.
const connectFailureSchema = z.object({
  cause: z.object({
    code: z.enum([
      'ECONNREFUSED',
      'ENOTFOUND',
      'EAI_AGAIN',
      'UND_ERR_CONNECT_TIMEOUT',
    ]),
  }),
});

export interface JsonResponse {
  status: number;
  headers: Headers;
  /** Null when the response is empty or not JSON, such as a maintenance page. */
  body: unknown;
}

/** Sends one request, with no retry and no redirect. Throws only when no response arrives. */
export async function fetchJson(
  crmName: string,
  url: string,
  init: RequestInit,
): Promise<JsonResponse> {
  try {
    const response = await fetch(url, {
      ...init,
      redirect: 'manual',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const text = await response.text();
    const [, body] = attempt((): unknown => JSON.parse(text));
    return { status: response.status, headers: response.headers, body };
  } catch (error) {
    throw connectFailureSchema.safeParse(error).success
      ? new CrmError('transient', `${crmName} couldn’t be reached.`)
      : new CrmError('unanswered', `${crmName} didn’t respond.`);
  }
}
