import * as v from 'valibot';

const createUrlSchema = (protocolPattern: RegExp, example: string) =>
  v.message(
    v.pipe(v.string(), v.url(), v.regex(protocolPattern)),
    `must be a URL such as ${example}`,
  );

const createIntegerSchema = (minValue: number, maxValue: number) =>
  v.message(
    v.pipe(v.string(), v.digits(), v.toNumber(), v.minValue(minValue), v.maxValue(maxValue)),
    `must be an integer from ${minValue} to ${maxValue}`,
  );

const OriginSchema = v.pipe(
  createUrlSchema(/^https?:/i, 'https://hourkin.example.org'),
  v.transform((url) => new URL(url).origin),
);

const SettingsSchema = v.pipe(
  v.object(
    {
      DATABASE_URL: v.pipe(
        v.string(),
        v.regex(
          /^postgres(ql)?:\/\//,
          'must be a URL such as postgres://user:password@host/hourkin',
        ),
      ),
      DATABASE_POOL_SIZE: v.optional(createIntegerSchema(2, 1000), '10'),
      HOST: v.optional(v.string(), '127.0.0.1'),
      PORT: v.optional(createIntegerSchema(0, 65535), '3000'),
      PUBLIC_URL: OriginSchema,
      API_URL: v.optional(OriginSchema),
      SMTP_URL: createUrlSchema(/^smtps?:/, 'smtps://user:password@mail.example.org'),
      MAIL_FROM: v.string(),
      MEDIA_DIR: v.string(),
      WEB_DIR: v.optional(v.string(), 'dist/web'),
      APP_SECRET: v.pipe(v.string(), v.minLength(32, 'must have at least 32 characters')),
      TRUST_PROXY: v.optional(createIntegerSchema(0, 10), '0'),
      CORS_ORIGINS: v.pipe(
        v.optional(v.string(), ''),
        v.transform((list) => list.split(/[\s,]+/).filter(Boolean)),
      ),
      OPERATOR_NAME: v.optional(v.string()),
      OPERATOR_CONTACT: v.optional(v.string()),
      SENTRY_DSN: v.optional(createUrlSchema(/^https?:/, 'https://key@sentry.example.org/1')),
      LOG_LEVEL: v.optional(
        v.picklist(
          ['silent', 'error', 'warn', 'info', 'debug'],
          'must be silent, error, warn, info or debug',
        ),
        'info',
      ),
    },
    'is required',
  ),
  v.transform((settings) => ({
    ...settings,
    API_URL: settings.API_URL ?? settings.PUBLIC_URL,
    OPERATOR_NAME: settings.OPERATOR_NAME ?? new URL(settings.PUBLIC_URL).hostname,
    OPERATOR_CONTACT: settings.OPERATOR_CONTACT ?? settings.MAIL_FROM,
  })),
);

export type Settings = v.InferOutput<typeof SettingsSchema>;

/** Throws an error that names every missing or invalid variable. An empty value is missing. */
export const loadSettings = (environment: Record<string, string | undefined>): Settings => {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = v.safeParse(SettingsSchema, values, { abortPipeEarly: true });
  if (result.success) return result.output;
  const lines = result.issues.map((issue) => `Setting ${v.getDotPath(issue)} ${issue.message}`);
  throw new Error(lines.join('\n'));
};
