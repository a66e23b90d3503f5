// Entry points import this module first: noble and MessagePack read these globals as they load.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { install } from 'react-native-quick-crypto';

Object.assign(globalThis, { TextDecoder });
install();
