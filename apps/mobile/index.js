import './src/native/polyfills';
import { createNativeAdapters } from './src/native';
import { registerApp } from './src/register-app';

registerApp(createNativeAdapters());
