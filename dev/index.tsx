// Enables Fast Refresh and the error overlay in the browser.
import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { registerApp } from '@/features/app-shell/register-app';

import { setUpBrowser } from './browser/set-up-browser';
import { setUpPhone } from './phone/set-up-phone';

registerApp(Platform.OS === 'web' ? setUpBrowser() : setUpPhone());
