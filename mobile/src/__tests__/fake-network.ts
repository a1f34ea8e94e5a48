import axios, { AxiosError } from 'axios';

/** Answers the API client's requests with `[status, body]`. Import it before the client. */
export const handleRequest = jest.fn();

axios.defaults.adapter = async (config) => {
  const [status, data] = (await handleRequest(config)) ?? [];
  if (status === undefined) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  const response = { status, data, config, headers: {} };
  if (status >= 400) throw new AxiosError('Refused', 'ERR_BAD_RESPONSE', config, null, response);
  return response;
};
