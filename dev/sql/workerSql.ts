import type { SqlService } from '../../src/services/types';
import { Deferred } from '../../src/ssh/deferred';
import type { SqlReply, SqlRequest } from './messages';

export interface WorkerSql extends SqlService {
  /** Empties the folder. Only for use before any file is open. */
  erase(): Promise<void>;
}

/** Real SQLite off the page's thread, with its files in this OPFS folder. */
export function startWorkerSql(folder: string): WorkerSql {
  const worker = new Worker(new URL('./worker.ts', import.meta.url), {
    name: folder,
  });
  const waiting: Deferred<SqlReply>[] = [];
  let crash: SqlReply | undefined;

  worker.onmessage = ({ data }: MessageEvent<SqlReply>) =>
    waiting.shift()?.resolve(data);
  worker.onerror = () => {
    const reply = (crash = { error: 'The SQLite worker stopped.' });
    waiting.splice(0).forEach(each => each.resolve(reply));
  };

  function post(request: SqlRequest): Promise<SqlReply> {
    const reply = new Deferred<SqlReply>();
    worker.postMessage(request);
    waiting.push(reply);
    return reply.promise;
  }

  async function ask<Value>(request: SqlRequest): Promise<Value> {
    const reply = crash ?? (await post(request));
    if ('error' in reply) throw new Error(reply.error);
    return reply.value as Value;
  }

  return {
    async open(file) {
      await ask({ type: 'open', file });
      return {
        query: (...statement) => ask({ type: 'query', file, statement }),
        transaction: statements =>
          ask({ type: 'transaction', file, statements }),
      };
    },
    erase: () => ask({ type: 'erase' }),
  };
}
