import { errorResponseSchema } from '@tabelou/contract';
import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import { ApiError } from '@/lib/api-error';
import { hasSameOrigin, isHttpsUrl } from '@/lib/urls';
import { useSessionStore } from '@/stores/session-store';
import { getAppServices } from '../app-services';

const REQUEST_TIMEOUT_MS = 10_000;

const client = create({ timeout: REQUEST_TIMEOUT_MS });

client.interceptors.request.use((config) => {
  const { apiUrl } = getAppServices();
  config.baseURL = apiUrl;
  const url = client.getUri(config);
  if (!isHttpsUrl(url)) throw new Error('The API client refuses a url that is not HTTPS.');
  const { token } = useSessionStore.getState();
  if (token && hasSameOrigin(url, apiUrl)) config.headers.Authorization = `Bearer ${token}`;
  return config;
});

/** Resolves to the response body, or rejects with an `ApiError` that holds no request data. */
export async function sendRequest<Body = void>(
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  url: string,
  config?: AxiosRequestConfig,
): Promise<Body> {
  try {
    return (await client.request<Body>({ ...config, method, url })).data;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const status = error.response?.status;
    const body = errorResponseSchema.safeParse(error.response?.data).data;
    const code = body?.code ?? (status ? 'service_unavailable' : 'network_error');
    const message = `${method} ${url} failed with ${code} (${status ?? error.code})`;
    const apiError = new ApiError(code, message, body?.fields);
    // These statuses are ordinary answers: signed out, no plan, no such ad or reference value.
    if (![401, 402, 404].includes(status ?? 0)) getAppServices().reportError(apiError);
    throw apiError;
  }
}
