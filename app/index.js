import {registerRootComponent} from 'expo';
// After expo, whose own polyfills these replace, and before the app, which needs them.
import './src/native/phonePolyfills';
import {createElement} from 'react';
import {App} from './src/App';
import {createPhoneDevice} from './src/native/phoneDevice';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const device = createPhoneDevice({apiUrl, sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN});

registerRootComponent(() => createElement(App, {device, apiUrl}));
