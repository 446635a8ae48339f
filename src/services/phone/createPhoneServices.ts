import type { Services } from '../types';
import { watchAppPhase } from './appPhase';
import { deviceAuth } from './deviceAuth';
import { clipboard, haptics, keepAwake, systemAppearance } from './effects';
import { createKeyValueStore } from './keyValue';
import { watchOnline } from './online';
import { secureStore } from './secureStore';
import { sql } from './sql';
import { ssh } from './ssh';

export function createPhoneServices(): Services {
  return {
    ssh,
    secureStore,
    deviceAuth,
    keyValue: createKeyValueStore(),
    sql,
    online: watchOnline(),
    appPhase: watchAppPhase(),
    clipboard,
    haptics,
    keepAwake,
    systemAppearance,
  };
}
