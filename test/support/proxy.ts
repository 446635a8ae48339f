import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

type Side = 'client' | 'server';

/** One connection through the proxy. */
export interface ProxyLink {
  /**
   * The round trips behind all that the client has received, TCP's included.
   * They are counted by cause and effect, not by the clock.
   */
  trips(): number;
  /** Closes both ends, and loses what was on its way. */
  cut(): void;
  /** Holds back both directions, a close included, until `resume`. */
  stall(): void;
  resume(): void;
}

export interface ProxyOptions {
  roundTripMs?: number;
  onLink?(link: ProxyLink): void;
  /** Sees each chunk before it is passed on, so it can cut or stall there. */
  onChunk?(chunk: Buffer, from: Side, link: ProxyLink): void;
}

interface Proxy {
  port: number;
  /** The links whose client has not closed its socket, oldest first. */
  links(): ProxyLink[];
  stop(): Promise<void>;
}

/** Runs steps in order, each no sooner than it is due. */
function createLane() {
  const steps: { due: number; run(): void }[] = [];
  let timer: NodeJS.Timeout | undefined;
  let isHeld = false;

  function advance() {
    clearTimeout(timer);
    while (!isHeld && steps[0]) {
      const wait = steps[0].due - performance.now();
      if (wait > 0) return void (timer = setTimeout(advance, wait));
      steps.shift()!.run();
    }
  }

  return {
    add(due: number, run: () => void) {
      steps.push({ due, run });
      advance();
    },
    hold(held: boolean) {
      isHeld = held;
      advance();
    },
  };
}

function relay(client: Socket, port: number, options: ProxyOptions): ProxyLink {
  const oneWayMs = (options.roundTripMs ?? 0) / 2;
  // Loopback connects at once, so TCP's own handshake is added here.
  const connectedAt = performance.now() + 2 * oneWayMs;
  const arrival = () => Math.max(performance.now(), connectedAt) + oneWayMs;
  const legs = { client: 2, server: 3 };
  const lanes = { client: createLane(), server: createLane() };
  const sockets: Partial<Record<Side, Socket>> = { client };
  let isCut = false;

  function hold(held: boolean) {
    lanes.client.hold(held || isCut);
    lanes.server.hold(held || isCut);
  }

  const link: ProxyLink = {
    trips: () => legs.client / 2,
    stall: () => hold(true),
    resume: () => hold(false),
    cut() {
      isCut = true;
      hold(true);
      client.destroy();
      sockets.server?.destroy();
    },
  };

  function forward(source: Socket, from: Side, to: Side) {
    source.on('data', chunk => {
      const leg = legs[from] + 1;
      options.onChunk?.(chunk, from, link);
      lanes[from].add(arrival(), () => {
        legs[to] = Math.max(legs[to], leg);
        sockets[to]?.write(chunk);
      });
    });
    source.on('error', () => {});
    source.on('close', () =>
      lanes[from].add(arrival(), () => sockets[to]?.end()),
    );
  }

  options.onLink?.(link);
  lanes.client.add(arrival(), () => {
    sockets.server = connect({ host: '127.0.0.1', port, noDelay: true });
    forward(sockets.server, 'server', 'client');
  });
  forward(client, 'client', 'server');
  return link;
}

/** A slow or faulty network in front of a port on loopback. */
export async function startProxy(
  serverPort: number,
  options: ProxyOptions = {},
): Promise<Proxy> {
  const clients = new Map<ProxyLink, Socket>();
  const listener = createServer({ noDelay: true }, client => {
    clients.set(relay(client, serverPort, options), client);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  return {
    port: (listener.address() as AddressInfo).port,
    links: () =>
      [...clients.keys()].filter(link => !clients.get(link)!.destroyed),
    async stop() {
      clients.forEach((_client, link) => link.cut());
      await new Promise(resolve => listener.close(resolve));
    },
  };
}
