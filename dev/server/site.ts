import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { rspack, type Stats } from '@rspack/core';
import { Deferred } from '../../src/ssh/deferred';
import { API } from '../api';
import { rspackConfig } from './rspackConfig';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.png': 'image/png',
  '.svg': 'image/svg+xml',
  '.ttf': 'font/ttf',
  '.wasm': 'application/wasm',
};

export interface Site {
  serve(
    pathname: string,
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void>;
  /** Resolves after the first build, with whether it was free of errors. */
  built: Promise<boolean>;
}

/** Builds into memory, so that previews running side by side share no files. */
export function buildSite(options: {
  production: boolean;
  watch: boolean;
}): Site {
  const compiler = rspack(rspackConfig(options.production));
  const built = new Deferred<boolean>();
  const followers = new Set<ServerResponse>();
  let files = new Map<string, Buffer>();
  let hash = '';

  compiler.hooks.shouldEmit.tap('site', compilation => {
    files = new Map(
      compilation
        .getAssets()
        .map(({ name, source }) => [`/${name}`, source.buffer()]),
    );
    hash = compilation.hash ?? '';
    return false;
  });

  function announce(follower: ServerResponse): void {
    follower.write(`data: ${hash}\n\n`);
  }

  function report(error: Error | null, stats?: Stats): void {
    if (error) console.error(error);
    else if (stats?.hasErrors() || stats?.hasWarnings()) {
      console.error(stats.toString('errors-warnings'));
    }
    const succeeded = stats?.hasErrors() === false;
    if (succeeded) followers.forEach(announce);
    built.resolve(succeeded);
  }

  if (options.watch) compiler.watch({}, report);
  else compiler.run(report);

  return {
    built: built.promise,
    async serve(pathname, request, response) {
      await built.promise;
      const name = pathname === '/' ? '/index.html' : pathname;
      const etag = `"${hash}"`;
      response.setHeader('Cache-Control', 'no-cache');
      if (name === API.builds) {
        response.writeHead(200, { 'Content-Type': 'text/event-stream' });
        response.on('close', () => followers.delete(response));
        followers.add(response);
        announce(response);
      } else if (!files.has(name)) {
        response.writeHead(404).end();
      } else if (request.headers['if-none-match'] === etag) {
        response.writeHead(304).end();
      } else {
        const type = CONTENT_TYPES[path.extname(name)] ?? 'text/plain';
        response
          .writeHead(200, { 'Content-Type': type, ETag: etag })
          .end(files.get(name));
      }
    },
  };
}
