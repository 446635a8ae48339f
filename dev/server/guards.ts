import { timingSafeEqual } from 'node:crypto';
import type { IncomingMessage } from 'node:http';

/** A site that points its own name at 127.0.0.1 still sends that name. */
export function isForLoopback({ headers }: IncomingMessage): boolean {
  return /^(127\.0\.0\.1|localhost)(:\d+)?$/.test(headers.host ?? '');
}

/** Browsers put the true Origin on every POST and WebSocket. */
export function isFromOwnPage(request: IncomingMessage): boolean {
  const { origin, host } = request.headers;
  return isForLoopback(request) && origin === `http://${host}`;
}

export function hasToken({ headers }: IncomingMessage, token: string): boolean {
  const given = Buffer.from(headers['sec-websocket-protocol'] ?? '');
  const wanted = Buffer.from(token);
  return given.length === wanted.length && timingSafeEqual(given, wanted);
}

/** No other site may frame the page, keep a handle on it or include its files. */
export const ISOLATION_HEADERS = new Map([
  ['Content-Security-Policy', "frame-ancestors 'none'"],
  ['Cross-Origin-Opener-Policy', 'same-origin'],
  ['Cross-Origin-Resource-Policy', 'same-origin'],
  ['X-Content-Type-Options', 'nosniff'],
]);
