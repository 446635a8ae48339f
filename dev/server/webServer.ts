import { randomBytes } from 'node:crypto';
import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import { WebSocketServer } from 'ws';
import { API, type PreviewSession } from '../api';
import type { DemoServer } from '../demo/servers';
import { serveSocket } from '../relay/serveSocket';
import {
  hasToken,
  isForLoopback,
  isFromOwnPage,
  ISOLATION_HEADERS,
} from './guards';
import type { Site } from './site';

/** Serves the site, the API and the relay, each behind its guards. */
export function servePreview(
  server: Server,
  site: Site,
  demos: DemoServer[],
): void {
  const token = randomBytes(32).toString('hex');

  async function answerPost(url: URL, response: ServerResponse): Promise<void> {
    const name = url.searchParams.get('name');
    const demo = demos.find(({ login }) => login.name === name);
    if (url.pathname === API.session) {
      const demoLogins = demos.map(({ login }) => login);
      response
        .writeHead(200, {
          'Content-Type': 'application/json',
          'Cache-Control': 'no-store',
        })
        .end(JSON.stringify({ token, demoLogins } satisfies PreviewSession));
    } else if (url.pathname === API.replaceHostKey && demo) {
      await demo.replaceHostKey();
      response.end();
    } else {
      response.writeHead(404).end();
    }
  }

  async function answer(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    response.setHeaders(ISOLATION_HEADERS);
    const url = new URL(`http://127.0.0.1${request.url}`);
    if (request.method === 'POST' && isFromOwnPage(request)) {
      await answerPost(url, response);
    } else if (
      /^(GET|HEAD)$/.test(request.method ?? '') &&
      isForLoopback(request)
    ) {
      await site.serve(url.pathname, request, response);
    } else {
      response
        .writeHead(403, { 'Content-Type': 'text/plain' })
        .end('The preview answers only its own page, on 127.0.0.1.');
    }
  }

  server.on('request', (request, response) => {
    answer(request, response).catch((error: unknown) => {
      console.error(error);
      response.destroy();
    });
  });

  const relay = new WebSocketServer({ noServer: true, path: API.relay });
  server.on('upgrade', (request, socket, head) => {
    if (isFromOwnPage(request) && hasToken(request, token)) {
      relay.handleUpgrade(request, socket, head, serveSocket);
    } else {
      socket.on('error', () => socket.destroy());
      socket.end('HTTP/1.1 403 Forbidden\r\n\r\n', () => socket.destroy());
    }
  });
}
