import {buildServer} from '@plumbline/server/buildServer';
import {openDatabase} from '@plumbline/server/db/database';
import {diskMediaStore} from '@plumbline/server/media/mediaStore';

const {databaseUrl, mediaDir, auth, port} = JSON.parse(process.env.SERVER_SETTINGS ?? '');

const api = await buildServer({
  db: openDatabase(databaseUrl, 4),
  media: diskMediaStore(mediaDir),
  mailer: {send: async () => undefined},
  clock: Date,
  auth,
});

process.on('disconnect', () => process.exit());
// Sampled, because Linux's own high-water mark starts at the parent's.
let peak = 0;
setInterval(() => (peak = Math.max(peak, process.memoryUsage.rss())), 5);
process.on('message', () => process.send?.({now: process.memoryUsage.rss(), peak}));
process.send?.(await api.listen({host: '127.0.0.1', port}));
