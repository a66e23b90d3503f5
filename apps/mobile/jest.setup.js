const { NativeModules } = require('react-native');

// react-native-keyboard-controller throws on import unless its native module is registered.
NativeModules.KeyboardController = {
  getConstants: () => ({ keyboardBorderRadius: 0 }),
  addListener() {},
  removeListeners() {},
  preload() {},
  setDefaultMode() {},
  setInputMode() {},
};
