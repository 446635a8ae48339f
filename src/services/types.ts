import type { Appearance } from '../model/settings';
import type { SshService } from '../ssh/service';

export type Unsubscribe = () => void;

/** Every call rejects while the store cannot be used, as on a locked device. */
export interface SecureStore {
  /** Null only when the store was readable and holds no such item. */
  read(ref: string): Promise<string | null>;
  write(ref: string, value: string): Promise<void>;
  remove(ref: string): Promise<void>;
  /** The refs of all items that `write` made. */
  list(): Promise<string[]>;
}

export type AuthMethod = 'biometrics' | 'passcode' | 'none';
export type AuthResult = 'passed' | 'cancelled' | 'failed' | 'noPasscode';

export interface DeviceAuth {
  /** The best method that is set up on the device. Never rejects. */
  method(): Promise<AuthMethod>;
  /** Prompts every time, falling back to the passcode. Never rejects. */
  authenticate(reason: string): Promise<AuthResult>;
}

export interface KeyValueStore {
  get(key: string): string | undefined;
  /** Throws if the value could not be stored. */
  set(key: string, value: string): void;
}

export type SqlValue = string | number | null;
export type SqlStatement = [sql: string, params?: SqlValue[]];

/** Calls run off the JavaScript thread, one at a time, in the order made. */
export interface SqlDatabase {
  query<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** All or nothing. */
  transaction(statements: SqlStatement[]): Promise<void>;
}

export interface SqlService {
  /** Creates the file if there is none. */
  open(fileName: string): Promise<SqlDatabase>;
}

/** A value of the device's that can be read now and watched for changes. */
export interface Watched<Value> {
  current(): Value;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export type AppPhase = 'active' | 'inactive' | 'background';

/** Everything that the app takes from the device. */
export interface Services {
  ssh: SshService;
  secureStore: SecureStore;
  deviceAuth: DeviceAuth;
  keyValue: KeyValueStore;
  sql: SqlService;
  /** False only when the device is known to have no network at all. */
  online: Watched<boolean>;
  appPhase: Watched<AppPhase>;
  clipboard: { copy(text: string): void };
  haptics: { play(kind: 'success' | 'failure' | 'hold'): void };
  keepAwake: { set(awake: boolean): void };
  /** Makes the keyboard and other system surfaces follow the app's theme. */
  systemAppearance: { set(appearance: Appearance): void };
}
