import { randomUUID } from 'node:crypto';
import { setHostKey } from '../../src/model/edits';
import { launchApp } from './app';
import { createScriptedSsh } from './scriptedSsh';

/** Lets promises settle, and the fake clock run for `ms`. */
export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

export function onFakeClock() {
  beforeEach(() =>
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }),
  );
  afterEach(() => jest.clearAllTimers());
}

/** The app on scripted servers, with trusted hosts `a` (active) and `b`. */
export async function startStory() {
  const app = launchApp(createScriptedSsh());
  async function trustedHost(name: string) {
    const host = await app.saveHost({
      name,
      address: name,
      username: 'ops',
      password: randomUUID(),
    });
    app.records.apply(setHostKey(host.id, app.ssh.host(name)));
    return app.host(host);
  }
  const a = await trustedHost('a');
  const b = await trustedHost('b');
  await app.entries();
  return { ...app, a, b };
}

/** Another launch on the same device. The first app is given no warning. */
export function relaunch({ ssh, services, device }) {
  return launchApp(ssh, { services, device });
}

/** Leaves the app for `ms`, during which none of its timers fire. */
export function sleep({ device }, ms: number, meanwhile = () => {}) {
  device.phase.set('inactive');
  device.phase.set('background');
  jest.setSystemTime(Date.now() + ms);
  meanwhile();
  device.phase.set('active');
}
