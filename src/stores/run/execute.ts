import type { Services } from '../../services/types';
import { commandLine } from '../../ssh/commandLine';
import { SshError } from '../../ssh/errors';
import type { CancelOutcome, SshTransport } from '../../ssh/transport';
import type { Run } from './board';
import {
  type Ending,
  exited,
  linkLost,
  NETWORK_LOST,
  stopped,
  timedOut,
} from './endings';

/**
 * Sends the command once and streams its output until it ends, the time runs
 * out or `stop` aborts. Rejects only if the server certainly did not run it.
 */
export async function execute(
  { button, limitSec, output }: Run,
  transport: SshTransport,
  { appPhase, online }: Services,
  stop: AbortSignal,
): Promise<Ending> {
  let isOver = false;
  let cutShort: Ending | undefined;
  let wasAway = appPhase.current() === 'background';

  function cancel(describe: (outcome: CancelOutcome) => Ending): void {
    if (isOver || cutShort) return;
    cutShort = {
      ...describe('noExitSeen'),
      settled: transport.cancel().then(describe),
    };
  }

  async function judgeDeadline(): Promise<void> {
    // A paused app's timers fire before it reads its sockets, so the command
    // may have finished in time. If the probe fails, `exec` reports the loss.
    if (wasAway) await transport.probe();
    cancel(outcome => timedOut(limitSec, outcome));
  }

  const deadline = setTimeout(
    () => void judgeDeadline().catch(() => {}),
    limitSec * 1000,
  );
  const stopWatching = appPhase.subscribe(phase => {
    wasAway ||= phase === 'background';
  });
  stop.addEventListener('abort', () => cancel(stopped));

  try {
    return exited(
      await transport.exec(
        commandLine(button.command, button.workingDir),
        bytes => output.write('stdout', bytes),
        bytes => output.write('stderr', bytes),
      ),
    );
  } catch (error) {
    if (cutShort) return cutShort;
    const didNotRun =
      error instanceof SshError &&
      (!error.maybeSent || error.kind === 'refused');
    if (didNotRun) throw error;
    return online.current() ? linkLost(wasAway) : NETWORK_LOST;
  } finally {
    isOver = true;
    clearTimeout(deadline);
    stopWatching();
  }
}
