import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { AuthMethod } from '../../src/services/types';
import type { Device } from './device';
import { HostKeyButtons } from './HostKeyButtons';
import { SystemDialog } from './SystemDialog';

const BACKGROUND_SECONDS = [10, 60];
const AUTH_METHODS: [AuthMethod, label: string][] = [
  ['biometrics', 'Enrolled'],
  ['passcode', 'Passcode only'],
  ['none', 'None'],
];

export interface DeviceMenuProps {
  device: Device;
  demoHosts: string[];
  onReset: () => void;
  onClose: () => void;
}

export function DeviceMenu({
  device,
  demoHosts,
  onReset,
  onClose,
}: DeviceMenuProps): ReactElement {
  const { online, secureStoreLocked, authMethod, phase } = useStore(
    device.state,
  );
  return (
    <SystemDialog label="Device" className="device-menu" onDismiss={onClose}>
      <div className="line">
        <h2>Device</h2>
        <button onClick={onClose}>Done</button>
      </div>
      <fieldset className="row" disabled={phase !== 'active'}>
        <legend className="caps">Go to the background</legend>
        {BACKGROUND_SECONDS.map(seconds => (
          <button
            key={seconds}
            aria-label={`Background for ${seconds} s`}
            onClick={() => {
              onClose();
              device.goToBackground(seconds);
            }}
          >
            For {seconds} s
          </button>
        ))}
      </fieldset>
      <div className="switches">
        <label className="line">
          Offline
          <input
            type="checkbox"
            role="switch"
            checked={!online}
            onChange={() => device.change({ online: !online })}
          />
        </label>
        <label className="line">
          Lock the secure store
          <input
            type="checkbox"
            role="switch"
            checked={secureStoreLocked}
            onChange={() =>
              device.change({ secureStoreLocked: !secureStoreLocked })
            }
          />
        </label>
      </div>
      <fieldset>
        <legend className="caps">Biometrics</legend>
        <div className="segments">
          {AUTH_METHODS.map(([method, label]) => (
            <label key={method}>
              <input
                type="radio"
                name="authMethod"
                checked={method === authMethod}
                onChange={() => device.change({ authMethod: method })}
              />
              {label}
            </label>
          ))}
        </div>
      </fieldset>
      {demoHosts.length > 0 && <HostKeyButtons names={demoHosts} />}
      <button
        className="danger"
        onClick={() => {
          if (confirm('Erase this preview’s hosts, buttons and log?'))
            onReset();
        }}
      >
        Reset the preview
      </button>
    </SystemDialog>
  );
}
