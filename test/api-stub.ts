import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

interface StubCall {
  /** Method and path, such as `POST /requests`. */
  route: string;
  query: Record<string, string>;
  authorization: string | undefined;
  ifNoneMatch: string | undefined;
  /** Parsed if it is JSON, and otherwise the raw text. */
  body: unknown;
}

export interface StubResponse {
  status?: number;
  body?: unknown;
  headers?: Record<string, string>;
  /** Closes the connection instead of answering. */
  isLost?: boolean;
}

type Responder = (call: StubCall) => StubResponse | Promise<StubResponse>;

export interface ApiStub {
  url: string;
  /** Sets the response for `route`, replacing an earlier one. An unset route answers 404. */
  setResponse(route: string, response: StubResponse | Responder): void;
  listCalls(route: string): StubCall[];
}

/** Serves a new stub on loopback for each test of the calling file or `describe` block. */
export function setUpApiStub(): ApiStub {
  const responses = new Map<string, StubResponse | Responder>();
  const calls: StubCall[] = [];
  const notFound = { status: 404, body: { code: 'not_found', message: '' } };

  const server = createServer(async (request, response) => {
    const url = new URL(request.url!, stub.url);
    const content = await text(request).catch(() => '');
    const isJson = request.headers['content-type'] === 'application/json';
    const call = {
      route: `${request.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      authorization: request.headers.authorization,
      ifNoneMatch: request.headers['if-none-match'],
      body: isJson && content ? JSON.parse(content) : content,
    };
    calls.push(call);

    const responder = responses.get(call.route) ?? notFound;
    const {
      status = 200,
      body,
      headers,
      isLost,
    } = typeof responder === 'function' ? await responder(call) : responder;
    if (isLost) {
      response.destroy();
      return;
    }
    response.writeHead(status, {
      'Content-Type': 'application/json',
      ...headers,
    });
    response.end(JSON.stringify(body));
  });

  const stub: ApiStub = {
    url: '',
    setResponse: (route, response) => responses.set(route, response),
    listCalls: route => calls.filter(call => call.route === route),
  };

  beforeEach(async () => {
    responses.clear();
    calls.length = 0;
    await once(server.listen(0, '127.0.0.1'), 'listening');
    stub.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  });

  afterEach(async () => {
    server.closeAllConnections();
    await once(server.close(), 'close');
  });

  return stub;
}
