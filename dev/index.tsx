import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { installDemo } from './demo/install';
import { createDevice } from './device/device';
import { DeviceStrip } from './device/DeviceStrip';
import { defineColors } from './page/appearance';
import { fetchSession, reloadOnRebuild } from './page/devProcess';
import { openInstall } from './page/install';
import { Notice } from './page/Notice';
import { createServices } from './page/services';
import './page/page.css';
import './device/device.css';

const strip = createRoot(document.getElementById('device')!);
const app = createRoot(document.getElementById('app')!);

function showInUse(): void {
  app.render(
    <Notice
      title="Open in another tab"
      text="Only one tab at a time can use the preview’s data. Close the other one, and this one takes over."
    />,
  );
}

async function start(): Promise<void> {
  const [install] = await Promise.all([
    openInstall(showInUse),
    // A phone has its fonts before the first layout.
    ...Array.from(document.fonts, font => font.load()),
  ]);
  const logins = install.isDemo ? (await fetchSession()).demoLogins : [];
  if (install.isDemo) installDemo(install.keyValue, install.secrets, logins);

  const device = createDevice(install.deviceSettings);
  strip.render(
    <DeviceStrip
      device={device}
      demoHosts={logins.map(login => login.name)}
      onReset={() => install.reset()}
    />,
  );
  app.render(<App services={createServices(install, device)} />);
}

defineColors();
reloadOnRebuild();
start().catch((error: unknown) => {
  console.error(error);
  app.render(
    <Notice title="The preview could not start" text={String(error)} />,
  );
});
