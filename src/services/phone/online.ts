import {
  addEventListener,
  configure,
  NetInfoStateType,
} from '@react-native-community/netinfo';
import type { Watched } from '../types';
import { watch } from './watched';

export function watchOnline(): Watched<boolean> {
  // NetInfo would otherwise poll a Google address from its first listener on.
  configure({ reachabilityShouldRun: () => false });
  // A LAN with no internet is a network. So is one of unknown type, which
  // `isConnected` calls false.
  return watch<boolean>(true, report =>
    addEventListener(({ type }) => report(type !== NetInfoStateType.none)),
  );
}
