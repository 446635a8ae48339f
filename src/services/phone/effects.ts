import Clipboard from '@react-native-clipboard/clipboard';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Appearance } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { Services } from '../types';

const HAPTICS = {
  success: 'notificationSuccess',
  failure: 'notificationError',
  hold: 'impactMedium',
} as const;

export const clipboard: Services['clipboard'] = {
  copy: text => Clipboard.setString(text),
};

export const haptics: Services['haptics'] = {
  play: kind => trigger(HAPTICS[kind]),
};

export const keepAwake: Services['keepAwake'] = {
  set: awake => (awake ? activateKeepAwake() : deactivateKeepAwake()),
};

export const systemAppearance: Services['systemAppearance'] = {
  set: appearance =>
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    ),
};
