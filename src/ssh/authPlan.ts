import type { Credential } from '../model/host';
import type { Failure } from './failures';
import { parsePrivateKey } from './keys/parsePrivateKey';
import type { SshRuntime } from './runtime';
import type { AuthAttempt, PromptListener } from './ssh2Types';
import type { SshTarget } from './transport';

/** How to offer one credential. It holds the only reference to the secret. */
export interface AuthPlan {
  /** Sent without first asking which methods there are: one trip fewer. */
  first: AuthAttempt;
  afterRefusal(methodsLeft: string[]): AuthAttempt | Failure;
}

function passwordPlan(
  username: string,
  password: string,
  giveUp: (failure: Failure) => void,
): AuthPlan {
  let askedForPrompts = false;
  let answered = false;

  const prompt: PromptListener = (_name, _text, _language, prompts, answer) => {
    // A second prompt, or a visible one, is asking for something else.
    if (answered || prompts.length > 1 || prompts[0]?.echo) {
      return giveUp('secondFactor');
    }
    answered = true;
    answer([password]);
  };

  return {
    first: { type: 'password', username, password },
    afterRefusal(methodsLeft) {
      // A wrong password is tried once, since servers ban by failed tries.
      if (answered || methodsLeft.includes('password')) return 'wrongPassword';
      if (askedForPrompts || !methodsLeft.includes('keyboard-interactive')) {
        return 'passwordsOff';
      }
      askedForPrompts = true;
      return { type: 'keyboard-interactive', username, prompt };
    },
  };
}

/** Null if the credential should be a private key and is not one. */
export function planAuth(
  runtime: SshRuntime,
  { username, authType }: SshTarget,
  { secret, passphrase, unlockedKey }: Credential,
  giveUp: (failure: Failure) => void,
): AuthPlan | null {
  if (authType === 'password') return passwordPlan(username, secret, giveUp);
  const key = parsePrivateKey(runtime, unlockedKey ?? secret, passphrase);
  return (
    key && {
      first: { type: 'publickey', username, key },
      afterRefusal: methodsLeft =>
        methodsLeft.includes('publickey') ? 'wrongKey' : 'keysOff',
    }
  );
}
