import {accessSync, constants, readFileSync} from 'node:fs';
import {createSecureContext} from 'node:tls';
import {z} from 'zod';

const succeeds = (attempt: () => unknown): boolean => {
  try {
    attempt();
    return true;
  } catch {
    return false;
  }
};

const pemFile = z
  .string()
  .refine(path => succeeds(() => readFileSync(path)))
  .transform(path => readFileSync(path, 'utf8'));
const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe("PostgreSQL's address: postgres://user:password@host/database"),
  TOKEN_SECRET: z
    .string()
    .min(32)
    .describe('at least 32 random characters, the same for every process'),
  MEDIA_DIR: z
    .string()
    .refine(path => succeeds(() => accessSync(`${path}/`, constants.W_OK)))
    .describe('an existing, writable folder for photos and videos'),
  SMTP_URL: z
    .url({protocol: /^smtps?$/})
    .describe('the server that mails reset codes: smtps://user:password@host'),
  MAIL_FROM: z.string().includes('@').describe('the address that mail is sent from'),
  TLS_CERT_FILE: pemFile.optional().describe('a readable PEM certificate chain'),
  TLS_KEY_FILE: pemFile.optional().describe('a readable PEM private key'),
  TRUSTED_PROXIES: z
    .string()
    .transform(list => list.split(',').map(address => address.trim()))
    .pipe(z.array(proxyAddress))
    .optional()
    .describe('IP addresses or CIDR ranges, separated by commas'),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8443).describe('a port number'),
  DATABASE_POOL_SIZE: z.coerce
    .number()
    .int()
    .min(2)
    .default(10)
    .describe('a whole number from 2 up'),
  LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info').describe('error, warn or info'),
});

export type Settings = z.infer<typeof environmentSchema>;

type Environment = Record<string, string | undefined>;

function tlsProblems({TLS_CERT_FILE, TLS_KEY_FILE, TRUSTED_PROXIES}: Environment): string[] {
  if (!TLS_CERT_FILE && !TLS_KEY_FILE && TRUSTED_PROXIES) return [];
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) {
    return [
      'TLS is required: set both TLS_CERT_FILE and TLS_KEY_FILE, or name the proxy that provides it in TRUSTED_PROXIES',
    ];
  }
  const isPair = succeeds(() =>
    createSecureContext({cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE)}),
  );
  return isPair ? [] : ['TLS_CERT_FILE and TLS_KEY_FILE are not a certificate and its key'];
}

/** The settings, or a line for every one that is missing or wrong. A line never quotes a value. */
export function readSettings(
  environment: Environment,
): {settings: Settings} | {problems: string[]} {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const problems = Object.entries(environmentSchema.shape)
    .filter(([name, schema]) => !schema.safeParse(given[name]).success)
    .map(
      ([name, {description}]) =>
        `${name} is ${name in given ? 'not valid' : 'missing'}: it must be ${description}`,
    )
    .concat(tlsProblems(given));
  return problems.length > 0 ? {problems} : {settings: environmentSchema.parse(given)};
}
