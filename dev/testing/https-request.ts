import { once } from 'node:events';
import type { IncomingHttpHeaders, IncomingMessage } from 'node:http';
import https from 'node:https';
import { buffer } from 'node:stream/consumers';

interface TestResponse {
  status: number | undefined;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

/** Sends one request on a connection of its own, with any of Node's TLS options. */
export async function sendHttpsRequest(
  url: string,
  options: https.RequestOptions,
  body?: string | Buffer,
): Promise<TestResponse> {
  const request = https.request(url, { agent: false, ...options }).end(body);
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
}
