import { SECOND } from '@freelancer-client-work/rules';
import axios from 'axios';
import { ApiError } from './errors.js';

const TIMEOUT = 15 * SECOND;

function describe(error) {
  const { status, data } = error.response ?? {};
  if (data?.code) return { ...data, status };
  // A proxy answered, or the body was asked for as bytes.
  if (status === 401) return { status, code: 'unauthorized', message: 'Please sign in again.' };
  if (status === 413) return { status, code: 'too_large', message: 'That is too large to send.' };
  if (status === 404) return { status, code: 'not_found', message: 'That could not be found.' };
  if (status)
    return {
      status,
      code: 'unavailable',
      message: 'The server is having trouble. Please try again.',
    };
  if (axios.isCancel(error)) return { code: 'cancelled', message: 'Cancelled.' };
  if (error.code === 'ETIMEDOUT')
    return { code: 'timeout', message: 'The server took too long. Please try again.' };
  return { code: 'unreachable', message: "Can't reach the server. Check your connection." };
}

export const toApiError = (error) => new ApiError(describe(error));

/** Calls resolve to the response's body. `signal` cancels those that bring none of their own. */
export function createClient({ baseUrl, getToken, onUnauthorized, signal }) {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: TIMEOUT,
    transitional: { clarifyTimeoutError: true },
  });

  http.interceptors.request.use((request) => {
    const token = getToken?.();
    if (token) request.headers.Authorization = `Bearer ${token}`;
    request.signal ??= signal;
    return request;
  });

  http.interceptors.response.use(
    (response) => response.data,
    (error) => {
      const failure = toApiError(error);
      if (failure.status === 401 && !signal?.aborted) onUnauthorized?.();
      throw failure;
    },
  );
  return http;
}
