import axios, { type AxiosInstance, type AxiosRequestConfig, isAxiosError } from 'axios';

import { ApiError } from './ApiError';

// Android's HTTP client has no timeout of its own.
const REQUEST_TIMEOUT_MS = 20_000;

export function createHttpClient(baseUrl: string): AxiosInstance {
  return axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
}

/** For a request without a response body. A 200 is not from the API, but from a captive portal. */
export function isNoContentStatus(status: number): boolean {
  return status === 204;
}

/** Resolves with the unvalidated response body, or rejects with an `ApiError`. */
export async function sendRequest(
  httpClient: AxiosInstance,
  request: AxiosRequestConfig,
): Promise<unknown> {
  try {
    return (await httpClient.request<unknown>(request)).data;
  } catch (error) {
    throw isAxiosError(error) ? new ApiError(error) : error;
  }
}
