import {
  type ShellServer,
  type ShellServerOptions,
  startShellServer,
} from './shellServer';

interface RekeyableServer extends ShellServer {
  /** Comes back on the same port with another key, as a rebuilt server does. */
  rekey(hostKey: string): Promise<void>;
}

export async function startRekeyableServer(
  options: ShellServerOptions,
): Promise<RekeyableServer> {
  let current = startShellServer(options);
  const { port } = await current;
  const stop = async (): Promise<void> => (await current).stop();
  return {
    port,
    stop,
    async rekey(hostKey) {
      current = stop().then(() =>
        startShellServer({ ...options, port, hostKeys: [hostKey] }),
      );
      await current;
    },
  };
}
