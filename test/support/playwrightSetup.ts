import {serveWebApp} from './webApp';

export default async function setUp() {
  const web = await serveWebApp();
  process.env.WEB_URL = web.url;
  return web.stop;
}
