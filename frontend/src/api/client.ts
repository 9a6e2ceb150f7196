import type { ErrorBody } from '@contact-center/contract/api';
import axios, { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { getRandomBytes } from 'expo-crypto';
import { v4 as uuid } from 'uuid';
import { commonT } from '@/i18n/common';
import { saveFile } from '@/platform/save-file';
import { ApiError, showError } from './errors';
import { setOnline } from './online';
import { endSession, useSession } from './session';

export const TIMEOUT_MS = 15_000;

export const http = axios.create({ timeout: TIMEOUT_MS });

const bearer = () => `Bearer ${useSession.getState().token ?? ''}`;

/** A refused download brings its reason as bytes. */
function errorBodyOf(data: Partial<ErrorBody> | ArrayBuffer | undefined) {
  if (!(data instanceof ArrayBuffer)) return data;
  try {
    return JSON.parse(new TextDecoder().decode(data)) as Partial<ErrorBody>;
  } catch {
    return undefined;
  }
}

http.interceptors.request.use((config) => {
  config.baseURL = `${useSession.getState().serverUrl}/api`;
  config.headers.Authorization = bearer();
  return config;
});

http.interceptors.response.use(
  (response) => {
    setOnline(true);
    return response;
  },
  (error: unknown) => {
    if (isCancel(error) || !isAxiosError<Partial<ErrorBody>>(error)) throw error;
    const { response, config } = error;
    // A proxy answers 502 or 504 for a server that is down.
    const isUnreachable = !response || [502, 504].includes(response.status);
    setOnline(!isUnreachable);
    if (isUnreachable)
      throw new ApiError(0, { code: 'unreachable', message: commonT('unreachable') });

    const answer = errorBodyOf(response.data);
    const body = {
      code: 'unexpected',
      message: commonT('unexpected'),
      ...(answer?.code ? answer : {}),
    };
    const refusal = new ApiError(response.status, body);
    // A late 401 for an earlier token must not end the present session.
    if (
      response.status === 401 &&
      useSession.getState().token &&
      config?.headers.Authorization === bearer()
    ) {
      endSession();
      showError(refusal);
    }
    throw refusal;
  },
);

const send = async <Result>(config: AxiosRequestConfig) =>
  (await http.request<Result>(config)).data;

/** Paths are below /api. Each call gives the body, or throws an ApiError. */
export const api = {
  get: <Result>(url: string, params?: object) => send<Result>({ url, params }),
  post: <Result>(url: string, data?: object) => send<Result>({ method: 'post', url, data }),
  put: <Result>(url: string, data?: object) => send<Result>({ method: 'put', url, data }),
  patch: <Result>(url: string, data: object) => send<Result>({ method: 'patch', url, data }),
  delete: <Result = void>(url: string) => send<Result>({ method: 'delete', url }),
};

export async function download(url: string, fileName: string, params?: object): Promise<void> {
  const bytes = await send<ArrayBuffer>({ url, params, responseType: 'arraybuffer', timeout: 0 });
  await saveFile(fileName, new Uint8Array(bytes));
}

/** A client id for a write that may be retried. Browsers give plain HTTP pages no randomUUID. */
export const newId = () => uuid({ random: getRandomBytes(16) });
