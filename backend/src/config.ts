import {z} from 'zod';
import {
  COUNTRY_LINK_FORMATS,
  SUPPORTED_COUNTRIES,
  type SupportedCountry,
} from '@domain/receipts/link';

const httpUrlSchema = z.url({
  protocol: /^https?$/,
  error: 'expected a full http(s) URL',
});

const portalUrlShape = Object.fromEntries(
  SUPPORTED_COUNTRIES.map(country => [
    `PORTAL_${country}_URL`,
    httpUrlSchema.default(`https://${COUNTRY_LINK_FORMATS[country].host}`),
  ]),
) as Record<`PORTAL_${SupportedCountry}_URL`, z.ZodDefault<z.ZodURL>>;

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'expected an IP address or a CIDR range',
);

const configSchema = z.object({
  HOST: z
    .union([z.hostname(), z.ipv6()], 'expected a host name or an IP address')
    .default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  RATES_FEED_URL: httpUrlSchema,
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(60),
  TRUSTED_PROXIES: z
    .string()
    .transform(list => list.split(',').map(address => address.trim()))
    .pipe(z.array(proxyAddressSchema))
    .default([]),
  ...portalUrlShape,
});

export type Config = z.infer<typeof configSchema>;

/** An empty variable counts as unset. Throws an error that lists each invalid one. */
export const parseConfig = (
  environment: Record<string, string | undefined>,
): Config => {
  const variables = Object.entries(environment).filter(([, value]) =>
    value?.trim(),
  );
  const {data, error} = configSchema.safeParse(Object.fromEntries(variables));
  if (error) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(error)}`);
  }
  return data;
};
