import { type ReactElement, useState } from 'react';
import { replaceHostKey } from '../page/devProcess';

export function HostKeyButtons({ names }: { names: string[] }): ReactElement {
  const [outcome, setOutcome] = useState('As if the server had been rebuilt.');

  function replace(name: string): void {
    replaceHostKey(name).then(
      () => setOutcome(`${name} has a new key. Connect to see it.`),
      () => setOutcome('That failed. Is “npm run dev” still running?'),
    );
  }

  return (
    <fieldset>
      <legend className="caps">Replace a host key</legend>
      <div className="row">
        {names.map(name => (
          <button
            key={name}
            aria-label={`Replace the host key of ${name}`}
            onClick={() => replace(name)}
          >
            {name}
          </button>
        ))}
      </div>
      <output>{outcome}</output>
    </fieldset>
  );
}
