import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { BUILD_ENV, BUILD_TIMEOUT_MS, ROCK } from './tools';

test(
  'the bundler for debug builds starts',
  async () => {
    const start = [ROCK, 'start', '--no-interactive', '--no-reverse-port'];
    // Cut off from the network, since it would download React Native DevTools.
    const server = spawn('unshare', ['--net', process.execPath, ...start], {
      env: BUILD_ENV,
    });
    let output = '';
    server.stderr.on('data', text => (output += text));
    server.stdout.on('data', text => {
      output += text;
      if (output.includes('Server listening')) server.kill();
    });
    await once(server, 'close');

    expect(output).toContain('Server listening');
  },
  BUILD_TIMEOUT_MS,
);
