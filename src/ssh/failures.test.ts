import { explainLoss, sshError } from './failures';

it.each([
  [
    'getaddrinfo ENOTFOUND nas.example',
    /^Host unreachable.*name was not found/,
  ],
  [
    'Unable to resolve host "nas.example": No address associated with hostname',
    /name was not found/,
  ],
  ['nodename nor servname provided, or not known', /name was not found/],
  [
    'failed to connect to /192.0.2.1 (port 22) after 10000ms: isConnected failed: ECONNREFUSED (Connection refused)',
    /was refused/,
  ],
  [
    'failed to connect to /192.0.2.1 (port 22) after 10000ms',
    /^Connection timed out.*Local Network/,
  ],
  ['Attempt to connect to host timed out', /^Connection timed out/],
  ['No route to host', /^Host unreachable.*Local Network/],
  [
    'Der Vorgang konnte nicht abgeschlossen werden.',
    /^Host unreachable.*Check the address/,
  ],
])('advises on a dial that fails with "%s"', (message, advice) => {
  expect(sshError(explainLoss('dial', message)).message).toMatch(advice);
});
