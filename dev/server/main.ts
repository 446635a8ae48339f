import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { parseWhole } from '../../src/model/fields';
import { startDemoServers } from '../demo/servers';
import { buildSite } from './site';
import { servePreview } from './webServer';

const USUAL_PORTS = [8080, 8090, 8091, 8092, 8093];

function portsToTry(setting: string | undefined): number[] {
  if (!setting) return USUAL_PORTS;
  const port = parseWhole(setting, { min: 0, max: 65535 });
  if (port !== null) return [port];
  throw new Error(`PORT must be a number up to 65535, not "${setting}".`);
}

async function listen(server: Server, ports: number[]): Promise<number> {
  for (const port of ports) {
    try {
      await once(server.listen(port, '127.0.0.1'), 'listening');
      return (server.address() as AddressInfo).port;
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    }
  }
  throw new Error(`Port in use: ${ports.join(', ')}. Set PORT to a free one.`);
}

async function main(): Promise<void> {
  const { NODE_ENV, PORT, PREVIEW_STATE } = process.env;
  const flags = parseArgs({ options: { 'no-watch': { type: 'boolean' } } });
  const production = NODE_ENV === 'production';
  const watch = !production && !flags.values['no-watch'];

  const server = createServer();
  const port = await listen(server, portsToTry(PORT));
  // A browser keeps its data by port, so the demo servers' state goes with it.
  const stateFolder = PREVIEW_STATE || path.join(__dirname, '../.state');
  const demos = await startDemoServers(path.resolve(stateFolder, `${port}`));

  // Commands run in process groups of their own, which Ctrl-C does not reach.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      void Promise.all(demos.map(demo => demo.stop())).finally(() =>
        process.exit(),
      );
    });
  }

  console.log('Building the preview…');
  const site = buildSite({ production, watch });
  servePreview(server, site, demos);
  if (!(await site.built) && !watch) throw new Error('The build failed.');
  console.log(`Thumbshell preview: http://127.0.0.1:${port}/`);
  console.log(`As a fresh install: http://127.0.0.1:${port}/?empty`);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
