import { priceChangeSchema, type PriceChange } from '@tabelou/contract';
import { z } from 'zod';
import { createNumberField } from './fields';

/** The direction is a control of its own, because a phone's decimal keypad has no minus sign. */
export const priceChangeFormSchema = z
  .object({
    mode: z.custom<PriceChange['mode']>(),
    isIncrease: z.boolean(),
    value: createNumberField(z.number().positive()),
  })
  .transform(({ mode, isIncrease, value }): unknown => ({
    mode,
    value: isIncrease || mode === 'fipe_percent' ? value : -value,
  }))
  .pipe(priceChangeSchema);
