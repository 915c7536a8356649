import {z} from 'zod';
import {isCurrencyCode} from '@data/currencies';
import {MAX_TIMESTAMP} from '../limits';

export const LENSES = ['days', 'USD', 'EUR', 'BTC'] as const;
export const CADENCES = ['day', 'week', 'month'] as const;
export const THEME_MODES = ['system', 'light', 'dark'] as const;
const DEFAULT_HOME_CURRENCY = 'EUR';

export type Lens = (typeof LENSES)[number];
export type Cadence = (typeof CADENCES)[number];

const createSettingsSchema = (defaultHomeCurrency: string) =>
  z.object({
    homeCurrency: z.string().refine(isCurrencyCode).catch(defaultHomeCurrency),
    lens: z.enum(LENSES).catch('days'),
    cadence: z.enum(CADENCES).catch('month'),
    staleDays: z.int().min(1).max(365).catch(30),
    reminderHour: z.int().min(0).max(23).catch(19),
    areRemindersEnabled: z.boolean().catch(true),
    receiptAutoDeleteMonths: z.int().min(1).max(120).nullable().catch(null),
    themeMode: z.enum(THEME_MODES).catch('system'),
    isUsageSharingEnabled: z.boolean().catch(false),
    /** The copied receipt link that was last offered, so that it is offered once. */
    lastOfferedFiscalId: z.string().nullable().catch(null),
    lastBackupAt: z.number().min(0).max(MAX_TIMESTAMP).nullable().catch(null),
  });

export type Settings = z.infer<ReturnType<typeof createSettingsSchema>>;

/** Keeps each valid field of `value` and gives every other field its default. */
export const parseSettings = (
  value: unknown,
  defaultHomeCurrency = DEFAULT_HOME_CURRENCY,
): Settings => {
  const schema = createSettingsSchema(defaultHomeCurrency);
  return schema.safeParse(value).data ?? schema.parse({});
};
