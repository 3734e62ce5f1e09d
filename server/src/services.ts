import type {FastifyPluginCallbackZod} from 'fastify-type-provider-zod';
import type {Database} from './db/database';
import type {Mailer} from './mail/mailer';
import type {MediaStore} from './media/mediaStore';

export interface Clock {
  now: () => number;
}

export interface AuthSettings {
  tokenSecret: string;
  /** argon2id's memory, in KiB, and passes. Defaults to OWASP's minimum. */
  hashCost?: {memoryCost: number; timeCost: number};
}

/** What the server is handed by its entry point. */
export interface Services {
  db: Database;
  media: MediaStore;
  mailer: Mailer;
  clock: Clock;
  auth: AuthSettings;
}

export type Api = Parameters<FastifyPluginCallbackZod>[0];
