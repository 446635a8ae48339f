import { type ReactNode, useEffect, useState } from 'react';
import { describeEnding, describeSeconds } from '../../model/wording';
import type { Run } from '../../stores/run/board';
import { statusTones, type Tone } from '../../theme/colors';
import { Status } from '../ui/Status';

export function runTone({ progress }: Run): Tone {
  if (progress.phase === 'ended') return statusTones[progress.entry.status];
  return progress.phase === 'running' ? 'action' : 'warning';
}

function TimeUsed({
  since,
  limitSec,
}: {
  since: number;
  limitSec: number;
}): ReactNode {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const ticks = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(ticks);
  }, []);
  const used = Math.max(0, Math.round((now - since) / 1000));
  return (
    <Status
      tone="action"
      label={`${describeSeconds(used)} of ${describeSeconds(limitSec)}`}
    />
  );
}

export function RunStatus({ run }: { run: Run }): ReactNode {
  const { progress } = run;
  if (progress.phase === 'running')
    return <TimeUsed since={progress.since} limitSec={run.limitSec} />;
  const label =
    progress.phase === 'ended' ? describeEnding(progress.entry) : 'Connecting';
  return <Status tone={runTone(run)} label={label} />;
}
