import { randomUUID } from 'node:crypto';
import { readEntry } from '../../src/db/log/entries';
import { searchLog } from '../../src/db/log/search';
import { blankButtonForm } from '../../src/model/buttonForm';
import { changeSettings, putButton } from '../../src/model/edits';
import { toHostForm } from '../../src/model/hostForm';
import { findButton, findHost } from '../../src/model/records';
import { createStores } from '../../src/stores/createStores';
import { createHostDrafter } from '../../src/stores/hostDrafter';
import { NO_FILTER } from '../../src/stores/logSearch';
import { shownRun } from '../../src/stores/run/board';
import { createTestServices } from './services';

/** The app without its screens, and the steps that a user takes in it. */
export function launchApp(ssh, { services, device } = createTestServices(ssh)) {
  const stores = createStores(services);
  const quit = stores.start();
  const saved = () => stores.records.state.getState();
  const openPrompt = () => stores.prompts.state.getState().queue[0];

  /** Saves through the editor's own path. With an id, edits that host. */
  async function saveHost(fields, id?: string) {
    const form = { ...toHostForm(findHost(saved(), id)), ...fields };
    const draft = await createHostDrafter(ssh, stores.records, id).draft(form);
    return (await stores.hosts.save(draft)) ? draft.host : null;
  }

  function addButton(command: string, fields = {}) {
    const id = randomUUID();
    const blank = { ...blankButtonForm(saved()), workingDir: null };
    stores.records.apply(
      putButton({ ...blank, id, label: 'Button', command, ...fields }),
    );
    return findButton(saved(), id);
  }

  function nextPrompt() {
    return new Promise<ReturnType<typeof openPrompt>>(resolve => {
      if (openPrompt()) return resolve(openPrompt());
      const stop = stores.prompts.state.subscribe(({ queue }) => {
        if (queue.length === 0) return;
        stop();
        resolve(queue[0]);
      });
    });
  }

  /** Answers the next prompt, and returns what it asked. */
  async function answer(isYes: boolean) {
    const prompt = await nextPrompt();
    prompt.answer(isYes);
    return prompt.question;
  }

  /** Every entry in the log, newest first. */
  function entries() {
    return stores.log.read(async db => {
      const found = [];
      let cursor = null;
      do {
        const { rows, next } = await searchLog(db, NO_FILTER, cursor);
        for (const row of rows) found.push(await readEntry(db, row.id));
        cursor = next;
      } while (cursor !== null);
      return found;
    });
  }

  return {
    ...stores,
    ssh,
    device,
    quit,
    saved,
    saveHost,
    addButton,
    openPrompt,
    nextPrompt,
    answer,
    entries,
    set: settings => stores.records.apply(changeSettings(settings)),
    host: ({ id }) => findHost(saved(), id),
    session: ({ id }) => stores.sessions.state.getState()[id],
    notice: () => stores.notices.state.getState().text,
    shown: () => shownRun(stores.runs.state.getState()),
  };
}
