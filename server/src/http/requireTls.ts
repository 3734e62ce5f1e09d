import type {Api} from '../services';

/** Behind a proxy, turns away whatever did not come through it over TLS. */
export function requireTls(api: Api): void {
  api.addHook('onRequest', (request, reply, done) => {
    // A load balancer checks health directly, and that answer holds nothing private.
    if (request.protocol === 'https' || request.routeOptions.url === '/health') done();
    // Not our error body: a phone must keep its writes when a proxy is set up wrongly.
    else reply.code(426).header('upgrade', 'TLS/1.2').send('Plumbline is served over TLS only');
  });
}
