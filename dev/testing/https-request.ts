import { once } from 'node:events';
import type { IncomingHttpHeaders, IncomingMessage } from 'node:http';
import https from 'node:https';
import { buffer } from 'node:stream/consumers';

interface TestResponse<Body = Buffer> {
  status: number | undefined;
  headers: IncomingHttpHeaders;
  body: Body;
}

/** Sends one request on a connection of its own, with any of Node's TLS options. */
async function sendHttpsRequest(
  url: string,
  options: https.RequestOptions,
  body?: Buffer,
): Promise<TestResponse> {
  const request = https.request(url, { agent: false, ...options }).end(body);
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
}

/** Sends `payload` as JSON, or as multipart if it is `FormData`, and parses a JSON response. */
export async function sendApiRequest(
  url: string,
  { token, payload, ...options }: https.RequestOptions & { token?: string; payload?: object },
): Promise<TestResponse<unknown>> {
  const content =
    payload instanceof FormData ? new Response(payload) : payload && Response.json(payload);
  const headers = Object.fromEntries(content?.headers ?? []);
  if (token) headers.authorization = `Bearer ${token}`;
  const body = content && Buffer.from(await content.arrayBuffer());
  const response = await sendHttpsRequest(url, { ...options, headers }, body);
  const isJson = response.headers['content-type']?.startsWith('application/json');
  return isJson ? { ...response, body: JSON.parse(response.body.toString()) } : response;
}
