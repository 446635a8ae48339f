/** What the page may ask of the dev process. */
export const API = {
  /** POST: answers with a `PreviewSession`. */
  session: '/preview/session',
  /** POST, with a demo host's `?name=`. */
  replaceHostKey: '/preview/replace-host-key',
  /** Server-sent events: the hash of each build. */
  builds: '/preview/builds',
  /** WebSocket, with the token as its subprotocol. */
  relay: '/preview/relay',
};

export interface DemoLogin {
  name: string;
  port: number;
  username: string;
  password: string;
}

export interface PreviewSession {
  token: string;
  demoLogins: DemoLogin[];
}
