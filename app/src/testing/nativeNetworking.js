// What React Native's XMLHttpRequest calls on a phone, done here with Node's http.
const {EventEmitter, once} = require('node:events');
const http = require('node:http');
const {text} = require('node:stream/consumers');

const events = new EventEmitter().setMaxListeners(0);
const requests = [];

async function relay(id, url) {
  try {
    const [response] = await once(requests[id - 1], 'response');
    const body = await text(response);
    events.emit('didReceiveNetworkResponse', [id, response.statusCode, response.headers, url]);
    events.emit('didReceiveNetworkData', [id, body]);
    events.emit('didCompleteNetworkResponse', [id, '', false]);
  } catch (error) {
    events.emit('didCompleteNetworkResponse', [id, error.message, false]);
  }
}

exports.default = {
  addListener: (name, listener) => {
    events.on(name, listener);
    return {remove: () => events.off(name, listener)};
  },
  sendRequest: (method, _name, url, headers, body, _type, _incremental, _timeout, onCreated) => {
    const id = requests.push(
      http.request(url, {method, headers, agent: false}).end(body ?? undefined),
    );
    onCreated(id);
    relay(id, url);
  },
  abortRequest: id => requests[id - 1].destroy(),
};
