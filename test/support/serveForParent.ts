import {startTestServer} from './testServer';

const server = await startTestServer();
process.once('disconnect', server.stop);
process.send(server.url);
