import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Device } from './device';
import { SystemDialog } from './SystemDialog';

/** Stands in for Face ID, a fingerprint or the passcode screen. */
export function AuthSheet({ device }: { device: Device }): ReactElement | null {
  const { prompt, authMethod } = useStore(device.state);
  if (!prompt) return null;
  const [title, asked] =
    authMethod === 'biometrics'
      ? ['Biometric check', 'face or fingerprint']
      : ['Passcode check', 'passcode'];
  const cancel = (): void => prompt.answer('cancelled');

  return (
    <SystemDialog label={title} className="auth-sheet" onDismiss={cancel}>
      <p className="caps">{title}</p>
      <h2>{prompt.reason}</h2>
      <p>A phone would ask for your {asked} here.</p>
      <div className="row">
        <button onClick={cancel}>Cancel</button>
        <button className="primary" onClick={() => prompt.answer('passed')}>
          Approve
        </button>
      </div>
    </SystemDialog>
  );
}
