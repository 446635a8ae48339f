import { connect } from 'node:net';

/**
 * The native half of react-native-tcp-socket, on Node's sockets. `crashes`
 * lists the calls that would have thrown in Java and ended the app.
 */
export function createTcp(os, emit) {
  const sockets = new Map();
  const tcp = { sockets, dials: [], writes: [], noDelay: [], crashes: [] };
  const send = (event, id, more = {}) =>
    setImmediate(() => emit(event, { id, ...more }));

  function find(id, call) {
    if (sockets.has(id)) return sockets.get(id);
    if (os === 'android') tcp.crashes.push(call);
    else send('error', id, { error: `no client found with id ${id}` });
  }

  function close(id) {
    sockets.get(id)?.destroy();
    if (sockets.delete(id)) send('close', id);
  }

  const native = {
    connect(id, host, port, options) {
      tcp.dials.push(options);
      const socket = connect({ host, port, allowHalfOpen: true });
      let connected = false;
      sockets.set(id, socket);
      socket.on('connect', () => {
        connected = true;
        send('connect', id, { connection: { remoteAddress: host } });
      });
      socket.on('data', bytes =>
        send('data', id, { data: bytes.toString('base64') }),
      );
      socket.on('end', () => (os === 'android' ? send('end', id) : close(id)));
      socket.on('error', ({ message }) => {
        // Android swallows a failed read.
        if (os === 'android' && connected) return;
        send('error', id, { error: message });
        if (os === 'ios') close(id);
      });
    },

    write(id, base64, msgId) {
      const bytes = Buffer.from(base64, 'base64');
      tcp.writes.push(bytes);
      find(id, 'write')?.write(bytes, error => {
        if (error && os === 'ios') return;
        send('written', id, { msgId, err: error?.message });
        if (error) send('error', id, { error: error.message });
      });
    },

    setNoDelay(id, on) {
      tcp.noDelay.push(on);
      find(id, 'setNoDelay')?.setNoDelay(on);
    },

    end: close,
    destroy: close,
    addListener() {},
    removeListeners() {},
  };

  return Object.assign(tcp, { native });
}
