// The whole app, less its screens, against real servers over links that break.
// FAULT_RUNS and FAULT_SEED choose a longer or a different test.
import { readFileSync } from 'node:fs';
import { setTimeout as wait } from 'node:timers/promises';
import fc from 'fast-check';
import { nodePlatform } from '../../dev/server/nodeSsh';
import { createSshService } from '../../src/ssh/createSshService';
import { DOUBLE_TAP_MS } from '../../src/stores/run/runs';
import { launchApp } from '../support/app';
import { startProxy } from '../support/proxy';
import { startDropbear, startOpenSsh } from '../support/sshServerDaemons';

const RUNS = Number(process.env.FAULT_RUNS ?? 200);
const SEED = Number(process.env.FAULT_SEED ?? 2027);
const HANG_MS = 60_000;

// A fault strikes at the nth chunk after the tap, or at the TCP connect for 0.
// A cold run has about 16 chunks and a warm one about 6.
const faultPoint = fc.oneof(
  fc.record({ isCold: fc.constant(true), atChunk: fc.nat(18) }),
  fc.record({ isCold: fc.constant(false), atChunk: fc.nat(7) }),
);
const sometimes = (maxMs: number) =>
  fc.oneof(fc.constant(null), fc.constant(null), fc.nat(maxMs));
const plans = fc
  .sample(
    fc.record({
      fault: fc.constantFrom('none', 'cut', 'cut', 'stall', 'pause'),
      point: faultPoint,
      stopAfterMs: sometimes(400),
      tapAgainAfterMs: sometimes(250),
    }),
    { seed: SEED, numRuns: RUNS, unbiased: true },
  )
  .map((plan, index) => ({ ...plan, id: `run-${index}` }));

/** Counts only the global timers, which are the ones that the app uses. */
function watchTimers() {
  const pending = new Set();
  for (const kind of ['Timeout', 'Interval']) {
    const [set, clear] = [globalThis[`set${kind}`], globalThis[`clear${kind}`]];
    jest.spyOn(globalThis, `set${kind}`).mockImplementation((run, ms) => {
      const timer = set(() => {
        if (kind === 'Timeout') pending.delete(timer);
        run();
      }, ms);
      pending.add(timer);
      return timer;
    });
    jest.spyOn(globalThis, `clear${kind}`).mockImplementation(timer => {
      pending.delete(timer);
      clear(timer);
    });
  }
  return pending;
}

/** One host behind its own proxy, taking plans until there are none left. */
async function workThrough(queue, app, server, name) {
  let armed = null;
  const stalled = [];
  // Once the app has given a link up, what it held back arrives after all.
  const releaseStalled = () => stalled.splice(0).forEach(link => link.resume());
  function strike(link) {
    if (!armed || armed.chunksLeft-- > 0) return;
    const { fault } = armed;
    armed = null;
    if (fault === 'cut') link.cut();
    if (fault === 'stall' || fault === 'pause') link.stall();
    if (fault === 'stall') stalled.push(link);
    if (fault === 'pause') wait(700).then(link.resume);
  }
  const proxy = await startProxy(server.port, {
    roundTripMs: 10,
    onLink: strike,
    onChunk: (_chunk, _from, link) => strike(link),
  });
  const host = await app.saveHost({
    name,
    address: '127.0.0.1',
    port: String(proxy.port),
    username: server.username,
    authType: 'key',
    privateKey: server.key.private,
  });

  for (let plan; (plan = queue.shift());) {
    const { id, fault, point, stopAfterMs, tapAgainAfterMs } = plan;
    armed = null;
    if (point.isCold) app.sessions.disconnect(host.id);
    else await app.sessions.connect(host.id).catch(() => {});
    armed = { fault, chunksLeft: point.atChunk };

    const button = app.addButton(
      `echo ${id} >> ${server.folder}/ids; echo begun; sleep 0.1; echo done`,
      {
        label: id,
        pinnedHostId: host.id,
      },
    );
    const tappedAt = Date.now();
    const steps = Promise.all([
      app.runs.tap(button),
      stopAfterMs !== null &&
        wait(stopAfterMs).then(() => app.runs.stop(host.id)),
      // A busy machine can delay the second tap until it is a tap of its own.
      tapAgainAfterMs !== null &&
        wait(tapAgainAfterMs).then(
          () =>
            Date.now() - tappedAt < DOUBLE_TAP_MS - 100 && app.runs.tap(button),
        ),
    ]);
    const hung = await Promise.race([
      steps.then(() => null),
      wait(HANG_MS, plan, { ref: false }),
    ]);
    expect(hung).toBeNull();
    if (!app.sessions.linkTo(host.id)) releaseStalled();
  }
  releaseStalled();
  return proxy;
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['OpenSSH', startOpenSsh, 16],
  // It allows five unauthenticated connections from one address.
  ['Dropbear', startDropbear, 4],
])(
  `keeps its promises over ${RUNS} runs on %s`,
  async (name, startServer, hostCount) => {
    const server = await startServer();
    const timers = watchTimers();
    const sockets = [];
    const { crypto, dial } = nodePlatform();
    const app = launchApp(
      createSshService(() => ({
        crypto,
        dial: (...target) => sockets[sockets.push(dial(...target)) - 1],
      })),
    );
    app.set({ connectTimeoutSec: 5, commandTimeoutSec: 5 });
    app.prompts.state.subscribe(({ queue }) => queue[0]?.answer(true));

    const queue = [...plans];
    let ids;
    try {
      const proxies = await Promise.all(
        Array.from({ length: hostCount }, (_, index) =>
          workThrough(queue, app, server, `host ${index}`),
        ),
      );
      app.quit();
      await wait(3000);
      expect(sockets.filter(socket => !socket.destroyed)).toHaveLength(0);
      await Promise.all(proxies.map(proxy => proxy.stop()));
      ids = readFileSync(`${server.folder}/ids`, 'utf8').trim().split('\n');
    } finally {
      await server.stop();
    }

    const entries = await app.entries();
    const ran = entry => ids.includes(entry.buttonLabel);
    const saysItMayHaveRun = entry =>
      entry.exitCode !== null ||
      /unknown|on the server|Killed/.test(entry.errorMessage);
    expect(timers.size).toBe(0);
    expect(ids).toEqual([...new Set(ids)]);
    expect(entries.map(entry => entry.buttonLabel).sort()).toEqual(
      plans.map(plan => plan.id).sort(),
    );
    expect(
      entries.filter(entry => ran(entry) && !saysItMayHaveRun(entry)),
    ).toEqual([]);
    expect(
      entries.filter(
        entry =>
          entry.status === 'success' &&
          !(ran(entry) && entry.output === 'begun\ndone\n'),
      ),
    ).toEqual([]);

    const tally = {};
    for (const entry of entries) {
      const kind = `${entry.status}, ${ran(entry) ? 'ran' : 'did not run'}`;
      tally[kind] = (tally[kind] ?? 0) + 1;
    }
    process.stdout.write(`${name}: ${JSON.stringify(tally)}\n`);
    // Or the server has stopped answering, or the faults miss what matters.
    expect(tally['success, ran']).toBeGreaterThan(RUNS / 5);
    expect(Object.keys(tally)).toEqual(
      expect.arrayContaining([
        'success, ran',
        'failed, ran',
        'failed, did not run',
        'aborted, ran',
        'aborted, did not run',
      ]),
    );
  },
  RUNS * 3000,
);
