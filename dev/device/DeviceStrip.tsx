import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { AuthSheet } from './AuthSheet';
import type { DeviceState } from './device';
import { DeviceMenu, type DeviceMenuProps } from './DeviceMenu';

/** Whatever sets this device apart from an ordinary, working phone. */
function conditionsOf(state: DeviceState): string {
  return [
    !state.online && 'Offline',
    state.secureStoreLocked && 'Store locked',
    state.authMethod === 'passcode' && 'No biometrics',
    state.authMethod === 'none' && 'No passcode',
    state.awake && 'Kept awake',
  ]
    .filter(Boolean)
    .join(' · ');
}

function Countdown({ until }: { until: number }): ReactElement {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 250);
    return () => clearInterval(timer);
  }, []);
  return (
    <p className="caps status unusual" role="timer">
      Back in {Math.max(0, Math.ceil((until - now) / 1000))} s
    </p>
  );
}

/** Sits where a phone's status bar would. */
export function DeviceStrip(
  props: Omit<DeviceMenuProps, 'onClose'>,
): ReactElement {
  const { device } = props;
  const state = useStore(device.state);
  const [menuOpen, setMenuOpen] = useState(false);
  const conditions = conditionsOf(state);

  return (
    <>
      {state.returnsAt === null ? (
        <p className={conditions ? 'caps status unusual' : 'caps status'}>
          {conditions || 'Preview'}
        </p>
      ) : (
        <>
          <Countdown until={state.returnsAt} />
          <button className="caps" onClick={() => device.comeBack()}>
            Return now
          </button>
        </>
      )}
      <button
        className="caps"
        aria-haspopup="dialog"
        aria-expanded={menuOpen}
        onClick={() => setMenuOpen(true)}
      >
        Device
      </button>
      {menuOpen && <DeviceMenu {...props} onClose={() => setMenuOpen(false)} />}
      <AuthSheet device={device} />
    </>
  );
}
