import { fieldErrors } from '@cab/core/api/problem';
import { z } from 'zod';
import { isLoopback } from './loopback.ts';
import { SetupError } from './setup-error.ts';

type Environment = Record<string, string | undefined>;

const port = z.coerce.number('must be a port number').int().min(0).max(65535);
const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http(s) address' });
const PRIVATE_NETWORKS = ['loopback', 'uniquelocal'];
const proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(PRIVATE_NETWORKS)],
  "must be the proxy's address or range, 'loopback', or 'true' for any on a private network",
);
const proxies = z
  .string()
  .transform((list) =>
    ['true', '1'].includes(list)
      ? PRIVATE_NETWORKS
      : ['false', '0'].includes(list)
        ? undefined
        : list.split(/\s*,\s*/),
  )
  .pipe(z.array(proxy).optional());
const SECRET = 'must be 32 characters or more; make one with `openssl rand -hex 32`';

const databaseSettings = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'must look like postgres://user:password@host:5432/name' })
    .default('postgres://cab:cab@127.0.0.1:5432/cab'),
});

const allSettings = databaseSettings.extend({
  PORT: port.default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: webAddress.optional(),
  SECRET_KEY: z.string(SECRET).min(32, SECRET),
  SMTP_HOST: z.string('must name the mail server that sends sign-in codes'),
  SMTP_PORT: port.default(587),
  SMTP_USER: z.string().optional(),
  SMTP_PASSWORD: z.string().optional(),
  SMTP_TLS: z.enum(['verify', 'unverified', 'off']).optional(),
  MAIL_FROM: z.string('must be the sender of sign-in mail'),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: proxies.optional(),
  METRICS_PORT: port.optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  OFF_TRIP_RETENTION_DAYS: z.coerce.number().int().min(1).max(3650).default(30),
  MAPTILER_KEY: z.string().optional(),
  ANDROID_APP_URL: webAddress.optional(),
  IOS_APP_URL: webAddress.optional(),
});
export type Settings = z.output<typeof allSettings>;

function read<S extends z.ZodType>(schema: S, environment: Environment): z.output<S> {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  const faults = Object.entries(fieldErrors(result.error.issues)).map(
    ([name, fault]) => `  ${name}: ${fault}`,
  );
  throw new SetupError(['Mend these settings, in the environment or in .env:', ...faults].join('\n'));
}

function requireEncryption({ HOST, PUBLIC_URL, TLS_CERT, TLS_KEY, TRUST_PROXY }: Settings): void {
  if (Boolean(TLS_CERT) !== Boolean(TLS_KEY))
    throw new SetupError('Set both TLS_CERT and TLS_KEY, or neither.');
  if (!isLoopback(HOST) && !TLS_CERT && !TRUST_PROXY) {
    throw new SetupError(
      `HOST=${HOST} would serve plain HTTP to the network. Set TLS_CERT and TLS_KEY, or name your HTTPS proxy in TRUST_PROXY.`,
    );
  }
  const address = new URL(PUBLIC_URL ?? 'http://localhost');
  if (address.protocol === 'http:' && !(isLoopback(address.hostname) && isLoopback(HOST))) {
    throw new SetupError('Set PUBLIC_URL to the https:// address at which users reach this server.');
  }
}

export function readDatabaseUrl(environment: Environment = process.env): string {
  return read(databaseSettings, environment).DATABASE_URL;
}

export function readSettings(environment: Environment = process.env): Settings {
  const settings = read(allSettings, environment);
  requireEncryption(settings);
  return { SMTP_TLS: isLoopback(settings.SMTP_HOST) ? 'off' : 'verify', ...settings };
}
