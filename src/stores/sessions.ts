import { createStore, type StoreApi } from 'zustand/vanilla';
import { setHostKey } from '../model/edits';
import { type Host, isSameLogin } from '../model/host';
import { findHost, type Records } from '../model/records';
import type { Services, Unsubscribe } from '../services/types';
import { SshError } from '../ssh/errors';
import type { Credentials } from './credentials';
import { cancelled, describeFailure, isKind } from './failures';
import { type Handshake, type Link, OFFLINE } from './handshake';
import type { RecordsStore } from './records';

/** How long a pinned button's connection waits for another tap. */
const IDLE_MS = 5 * 60_000;

export interface Session {
  state: 'disconnected' | 'connecting' | 'connected' | 'failed';
  lastError: string | null;
  /** The login or the host key was refused, so trying again cannot help. */
  needsUser?: boolean;
}

export const NO_SESSION: Session = { state: 'disconnected', lastError: null };

export interface Sessions {
  /** By host id. */
  state: StoreApi<Record<string, Session>>;
  /** Joins the connection that the host has, or makes one. */
  connect(hostId: string): Promise<Link>;
  disconnect(hostId: string): void;
  /** The open link, if there is one. Never connects. */
  linkTo(hostId: string): Link | undefined;
  /** Lets the link close after a while, unless it is the active host's. */
  rest(hostId: string): void;
  /** Finds out which links died while the app was away. */
  probeAll(): Promise<void>;
  start(): Unsubscribe;
}

interface Connection {
  controller: AbortController;
  opening: Promise<Link>;
  link?: Link;
  idleTimer?: ReturnType<typeof setTimeout>;
}

export function createSessions(
  { online }: Services,
  records: RecordsStore,
  credentials: Credentials,
  handshake: Handshake,
): Sessions {
  const state = createStore<Record<string, Session>>(() => ({}));
  const connections = new Map<string, Connection>();

  function close(hostId: string, session = NO_SESSION): void {
    const connection = connections.get(hostId);
    connections.delete(hostId);
    clearTimeout(connection?.idleTimer);
    connection?.controller.abort();
    state.setState({ [hostId]: session });
  }

  function closeAll(session?: Session): void {
    for (const hostId of connections.keys()) close(hostId, session);
  }

  function adopt(hostId: string, connection: Connection, link: Link): Link {
    if (connection.controller.signal.aborted) throw cancelled();
    connection.link = link;
    link.transport.setKeepAlive(records.state.getState().settings.keepAliveSec);
    link.transport.onClosed(() => {
      if (connections.get(hostId) !== connection) return;
      close(hostId, { ...NO_SESSION, lastError: 'The connection was lost.' });
    });
    state.setState({ [hostId]: { state: 'connected', lastError: null } });
    return link;
  }

  function open(host: Host): Connection {
    const controller = new AbortController();
    const connection: Connection = {
      controller,
      opening: handshake({
        host,
        readCredential: () => credentials.read(host),
        onTrust: key => records.apply(setHostKey(host.id, key)),
        signal: controller.signal,
      })
        .then(link => adopt(host.id, connection, link))
        .catch((error: unknown) => {
          if (controller.signal.aborted) {
            throw online.current()
              ? cancelled()
              : new SshError('unreachable', OFFLINE);
          }
          if (isKind(error, 'cancelled')) close(host.id);
          else
            close(host.id, {
              state: 'failed',
              lastError: describeFailure(error),
              needsUser: isKind(error, 'auth') || isKind(error, 'hostkey'),
            });
          throw error;
        }),
    };
    connections.set(host.id, connection);
    state.setState({ [host.id]: { state: 'connecting', lastError: null } });
    return connection;
  }

  function followRecords(now: Records, before: Records): void {
    for (const was of before.hosts) {
      if (!(was.id in state.getState())) continue;
      const host = findHost(now, was.id);
      const isOutdated =
        !host ||
        !isSameLogin(host, was) ||
        (was.hostKeyFingerprint !== null && host.hostKeyFingerprint === null) ||
        (was.id === before.settings.activeHostId &&
          was.id !== now.settings.activeHostId);
      if (isOutdated) close(was.id);
    }
    if (now.settings.keepAliveSec === before.settings.keepAliveSec) return;
    for (const { link } of connections.values()) {
      link?.transport.setKeepAlive(now.settings.keepAliveSec);
    }
  }

  function followNetwork(isOnline: boolean): void {
    if (!isOnline) return closeAll({ ...NO_SESSION, lastError: OFFLINE });
    for (const [hostId, { lastError }] of Object.entries(state.getState())) {
      if (lastError === OFFLINE) close(hostId);
    }
  }

  return {
    state,
    connect(hostId) {
      const host = findHost(records.state.getState(), hostId);
      if (!host) return Promise.reject(cancelled());
      const connection = connections.get(hostId) ?? open(host);
      clearTimeout(connection.idleTimer);
      return connection.opening;
    },
    disconnect: hostId => close(hostId),
    linkTo: hostId => connections.get(hostId)?.link,
    rest(hostId) {
      const connection = connections.get(hostId);
      if (!connection) return;
      clearTimeout(connection.idleTimer);
      connection.idleTimer = setTimeout(() => {
        if (hostId !== records.state.getState().settings.activeHostId)
          close(hostId);
      }, IDLE_MS);
    },
    async probeAll() {
      const links = [...connections.values()].flatMap(({ link }) => link ?? []);
      await Promise.allSettled(links.map(link => link.transport.probe()));
    },
    start() {
      const stopRecords = records.state.subscribe(followRecords);
      const stopNetwork = online.subscribe(followNetwork);
      return () => {
        stopRecords();
        stopNetwork();
        closeAll();
      };
    },
  };
}
