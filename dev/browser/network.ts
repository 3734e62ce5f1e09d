import type {Device} from '@plumbline/app/src/native/device';
import {Refusal} from '@plumbline/core';
import axios, {AxiosError, type AxiosAdapter} from 'axios';
import {benchSwitch} from './bench/BenchSwitch';
import {takeover} from './tabSecureStore';

export const offline = benchSwitch('No network');
export const failingAnalysis = benchSwitch('Failing analysis');

const xhr = axios.getAdapter('xhr');

export function isCutOff(): boolean {
  return offline.isOn() || takeover.happened();
}

export const browserTransport: AxiosAdapter = async config => {
  if (isCutOff()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  if (failingAnalysis.isOn() && config.url?.endsWith('/analyse')) {
    const {status, body} = new Refusal('server_error');
    return {status, statusText: '', headers: {}, data: JSON.stringify(body), config};
  }
  return xhr(config);
};

export const watchBrowserConnectivity: Device['watchConnectivity'] = onChange => {
  const listening = new AbortController();
  for (const event of ['online', 'offline'])
    window.addEventListener(event, onChange, {signal: listening.signal});
  const unsubscribe = offline.subscribe(onChange);
  return () => {
    listening.abort();
    unsubscribe();
  };
};
