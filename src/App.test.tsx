import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createScriptedSsh } from '../test/support/scriptedSsh';
import { createTestServices } from '../test/support/services';
import { onFakeClock, pass, startStory } from '../test/support/story';
import { App } from './App';
import { CrashBoundary } from './components/recovery/CrashBoundary';
import { Text } from './components/ui/Text';

onFakeClock();

const settle = () => act(() => pass(1000));

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

async function screenReaderDoes(name, actionName) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await settle();
}

async function openWithButton() {
  const story = await startStory();
  story.addButton('uptime', { label: 'Uptime', confirmBeforeRun: true });
  story.ssh.host('a', { reply: { chunks: ['up 3 days\n'], delayMs: 84 } });
  story.quit();
  render(<App services={story.services} />);
  await settle();
  return story;
}

it('lets a screen reader run a button, and announces the end', async () => {
  const { device } = await openWithButton();
  await screenReaderDoes(/^Uptime/, 'activate');
  await press('Run');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Uptime: Exit 0 · 84 ms',
  );
  await press('Copy');
  expect(device.clipboard).toBe('up 3 days\n');
});

it("ignores a tap that lands on a dialog's button as it appears", async () => {
  const { ssh } = await openWithButton();
  fireEvent(
    screen.getByRole('button', { name: /^Uptime/ }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'activate' } },
  );
  await act(() => pass(100));
  await press('Run');
  expect(ssh.executed).toEqual([]);
  await press('Run');
  expect(ssh.executed).toHaveLength(1);
});

it('offers the long press and the swipe as accessibility actions', async () => {
  await openWithButton();
  await screenReaderDoes(/^Uptime/, 'options');
  expect(screen.getByRole('button', { name: 'Duplicate' })).toBeOnTheScreen();
  await press('Hosts', 'tab');
  await screenReaderDoes(/ops@b/, 'delete');
  expect(screen.getByText('Delete b?')).toBeOnTheScreen();
});

it('leaves records from a newer version alone until told to start fresh', async () => {
  const { services, device } = createTestServices(createScriptedSsh());
  device.values.set('records', '{"version":99}');
  render(<App services={services} />);
  await press('Try again');
  expect(screen.getByText(/newer version/)).toBeOnTheScreen();
  expect([...device.values]).toEqual([['records', '{"version":99}']]);

  await press('Set aside and start fresh');
  await press('Start fresh');
  expect(screen.getByText('Add a host first')).toBeOnTheScreen();
  expect(device.values.get('records.aside')).toContain('99');
});

it('recovers from a render error', async () => {
  const reported = jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new Error('broken');
    return <Text>Mended</Text>;
  }
  render(<Fragile />, { wrapper: CrashBoundary });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  isBroken = false;
  await press('Try again');
  expect(screen.getByText('Mended')).toBeOnTheScreen();
  reported.mockRestore();
});
