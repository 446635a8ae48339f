import { DeviceEventEmitter } from 'react-native';
import { Transcript } from '../../src/output/Transcript';
import { ssh } from '../../src/services/phone/ssh';

globalThis.underTest = { DeviceEventEmitter, Transcript, ssh };
