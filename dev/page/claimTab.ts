/**
 * Resolves when this tab alone holds the name, which it then keeps until it
 * closes. Calls `onInUse` if another tab answers for it: a page that a reload is
 * replacing may hold the lock a moment longer, but it no longer answers.
 */
export function claimTab(name: string, onInUse: () => void): Promise<void> {
  const tabs = new BroadcastChannel(name);
  tabs.onmessage = ({ data }) => {
    if (data === 'mine') onInUse();
  };
  tabs.postMessage('whose');

  return new Promise(resolve => {
    void navigator.locks.request(name, () => {
      tabs.onmessage = ({ data }) => {
        if (data === 'whose') tabs.postMessage('mine');
      };
      // For a tab that opened together with this one, and asked too early.
      tabs.postMessage('mine');
      resolve();
      return new Promise(() => {});
    });
  });
}
