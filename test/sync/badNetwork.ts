import {setImmediate as nextTurn} from 'node:timers/promises';
import type {AxiosAdapter, InternalAxiosRequestConfig} from 'axios';
import {chanceFrom} from '../../dev/demo/chance';

const FATES = {
  delivered: 28,
  requestLost: 3,
  answerLost: 3,
  late: 2,
  repeated: 2,
  gatewayError: 1,
  proxyRefusal: 1,
};

type Deliver = (config: InternalAxiosRequestConfig, late: boolean) => ReturnType<AxiosAdapter>;

/** Loses, delays and repeats requests. A request's fate depends only on the seed and on which request it is. */
export function badNetwork(seed: number, deliver: Deliver) {
  const attempts = new Map<string, number>();
  const delayed = new Map<string, InternalAxiosRequestConfig>();
  let inFlight = 0;

  async function carry(phoneName: string, config: InternalAxiosRequestConfig) {
    if (network.healed) return deliver(config, false);
    if (network.offline.has(phoneName)) throw new Error('offline');

    const request = `${phoneName} ${config.headers['idempotency-key'] ?? config.url}`;
    const attempt = (attempts.get(request) ?? 0) + 1;
    attempts.set(request, attempt);
    const fate = chanceFrom(seed, request, attempt).weighted(FATES);
    const proxyPage = (status: number) => ({
      status,
      statusText: '',
      headers: {},
      data: '<html>No</html>',
      config,
    });

    if (fate === 'gatewayError') return proxyPage(502);
    if (fate === 'proxyRefusal') return proxyPage(403);
    if (fate === 'late' || fate === 'repeated')
      delayed.set(`${request} ${attempt}`, {...config, signal: undefined});
    if (fate === 'late' || fate === 'requestLost') throw new Error(fate);
    const answer = await deliver(config, false);
    if (fate === 'answerLost') throw new Error(fate);
    if (config.method === 'get') await network.whileAnswerTravels(phoneName);
    return answer;
  }

  const network = {
    healed: true,
    offline: new Set<string>(),
    whileAnswerTravels: async (_phoneName: string) => undefined,

    transportFor:
      (phoneName: string): AxiosAdapter =>
      async config => {
        inFlight++;
        return carry(phoneName, config).finally(() => inFlight--);
      },

    delayedRequests: () => [...delayed.keys()].sort(),
    deliverLate: async (name: string) => {
      const config = delayed.get(name);
      delayed.delete(name);
      await deliver(config, true);
    },

    quiet: async () => {
      do
        await new Promise(resolve => setTimeout(resolve, inFlight > 0 ? 2 : 0)).then(() =>
          nextTurn(),
        );
      while (inFlight > 0);
    },
  };
  return network;
}
