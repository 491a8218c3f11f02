import * as z from 'zod';

import { timeOfDaySchema } from '../dates';
import { languageSchema } from '../language';

export const settingsDataSchema = z.object({
  language: languageSchema,
  morningTime: timeOfDaySchema.nullable(),
  eveningTime: timeOfDaySchema.nullable(),
});
export type SettingsData = z.infer<typeof settingsDataSchema>;
