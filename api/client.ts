import axios, {
  type AxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  isAxiosError,
} from 'axios';

import type { Schemas } from './types';

export const REQUEST_TIMEOUT_MS = 15_000;

/** The server's codes, and the two ways in which no response arrives. */
type ApiErrorCode = Schemas['ErrorCode'] | 'network_error' | 'timeout';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly fields: Schemas['ErrorResponse']['fields'] = {},
  ) {
    super(`API request failed with code "${code}"`);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Awaits `request` and treats a failure with one of `codes` as success. */
export async function ignoreErrorCodes(
  request: Promise<unknown>,
  ...codes: ApiErrorCode[]
): Promise<void> {
  try {
    await request;
  } catch (error) {
    if (!hasErrorCode(error, ...codes)) throw error;
  }
}

export function createHttpClient(baseUrl: string): AxiosInstance {
  return axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
}

function convertError({
  code,
  response,
}: AxiosError<Partial<Schemas['ErrorResponse']> | null>): ApiError {
  if (!response) return new ApiError(code === 'ETIMEDOUT' ? 'timeout' : 'network_error');
  // The error page of a proxy has no `code`.
  return new ApiError(response.data?.code ?? 'service_unavailable', response.data?.fields);
}

export function createAuthorizationHeader(token: string | null): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

/** Resolves to the response body, or rejects with an `ApiError`. */
export type SendRequest = <Body = void>(config: AxiosRequestConfig) => Promise<Body>;

export function createRequestSender(http: AxiosInstance, token: string | null): SendRequest {
  return async (config) => {
    try {
      const response = await http.request({
        ...config,
        headers: { ...config.headers, ...createAuthorizationHeader(token) },
      });
      return response.data;
    } catch (error) {
      throw isAxiosError(error) ? convertError(error) : error;
    }
  };
}
