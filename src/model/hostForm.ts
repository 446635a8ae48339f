import * as z from 'zod/mini';
import { isAddress } from './address';
import { parseWhole, trimPasted, uniqueNameField } from './fields';
import { type Host, HOST_NAME_MAX, hostSchema, PORT_RANGE } from './host';

const USERNAME_MAX = 255;
const PASSWORD_MAX = 1024;

export interface HostForm {
  name: string;
  address: string;
  port: string;
  username: string;
  authType: Host['authType'];
  password: string;
  privateKey: string;
  passphrase: string;
}

/** A saved secret is never shown, so those fields always start blank. */
export function toHostForm(host: Host | undefined): HostForm {
  return {
    name: host?.name ?? '',
    address: host?.address ?? '',
    port: String(host?.port ?? 22),
    username: host?.username ?? '',
    authType: host?.authType ?? 'password',
    password: '',
    privateKey: '',
    passphrase: '',
  };
}

/** `kept` is the kind of secret already stored, which a blank field keeps. */
export function hostFormSchema(
  takenNames: string[],
  kept: Host['authType'] | null,
): z.ZodMiniType<HostForm, HostForm> {
  return z
    .object({
      name: uniqueNameField('host', HOST_NAME_MAX, takenNames),
      address: z
        .string()
        .check(
          z.overwrite(trimPasted),
          z.minLength(1, 'Address is required'),
          z.refine(isAddress, 'Address must be a hostname or IP'),
        ),
      port: z.string().check(
        z.overwrite(text => String(parseWhole(text, PORT_RANGE) ?? '')),
        z.minLength(1, `Port must be ${PORT_RANGE.min}–${PORT_RANGE.max}`),
      ),
      username: z
        .string()
        .check(
          z.overwrite(trimPasted),
          z.minLength(1, 'Username is required'),
          z.maxLength(
            USERNAME_MAX,
            `Username must be at most ${USERNAME_MAX} characters`,
          ),
        ),
      authType: hostSchema.shape.authType,
      password: z.string(),
      privateKey: z.string().check(z.trim()),
      passphrase: z.string(),
    })
    .check(
      z.superRefine((form, context) => {
        const message = secretProblem(form, kept === form.authType);
        const field = form.authType === 'key' ? 'privateKey' : 'password';
        if (message)
          context.addIssue({ code: 'custom', path: [field], message });
      }),
    );
}

function secretProblem(form: HostForm, canKeep: boolean): string | null {
  if (form.authType === 'password') {
    if (form.password.length > PASSWORD_MAX) {
      return `Password must be at most ${PASSWORD_MAX} characters`;
    }
    return form.password || canKeep ? null : 'Password is required';
  }
  if (form.privateKey) return null;
  if (!canKeep) return 'Private key is required';
  return form.passphrase ? 'Paste the key that this passphrase unlocks' : null;
}
