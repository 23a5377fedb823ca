import type {TFunction} from 'i18next';
import {z} from 'zod/v3';
import type {Formatters} from './formatters.utils';
import {countCodePoints} from './text.utils';

export type FieldSchemas = ReturnType<typeof createFieldSchemas>;

function rejectValue(context: z.RefinementCtx, message: string): never {
  context.addIssue({code: 'custom', message});
  return z.NEVER;
}

/** Each schema takes an input's text and outputs the value that the API expects. */
export function createFieldSchemas(
  t: TFunction,
  {parsePhone, parsePrice, formatMoney}: Formatters,
) {
  const trimmedText = z.string().trim();
  const nonEmptyText = trimmedText.min(1, t('common.validation.required'));

  function limitLength(schema: z.ZodString, max: number) {
    return schema.refine(
      text => countCodePoints(text) <= max,
      t('common.validation.tooLong', {max}),
    );
  }

  function transformPhone(text: string, context: z.RefinementCtx): string {
    return (
      parsePhone(text) ?? rejectValue(context, t('common.validation.phone'))
    );
  }

  function transformPrice(text: string, context: z.RefinementCtx): number {
    const price = parsePrice(text);
    if ('amount' in price) {
      return price.amount;
    }
    return rejectValue(
      context,
      t(`common.validation.price.${price.error}`, {
        text,
        digits: text.replace(/[.,]/, ''),
      }),
    );
  }

  return {
    requiredText: ({min = 1, max}: {min?: number; max: number}) =>
      limitLength(nonEmptyText, max).refine(
        text => countCodePoints(text) >= min,
        t('common.validation.tooShort', {min}),
      ),
    optionalText: ({max}: {max: number}) =>
      limitLength(trimmedText, max).transform(text => text || null),
    requiredChoice: () =>
      z
        .string({message: t('common.validation.choice')})
        .min(1, t('common.validation.choice')),
    phone: () => nonEmptyText.transform(transformPhone),
    optionalPhone: () =>
      trimmedText.transform((text, context) =>
        text ? transformPhone(text, context) : null,
      ),
    price: ({min = 0, max}: {min?: number; max: number}) =>
      nonEmptyText.transform(transformPrice).pipe(
        z
          .number()
          .min(
            min,
            t('common.validation.price.tooLow', {min: formatMoney(min)}),
          )
          .max(
            max,
            t('common.validation.price.tooHigh', {max: formatMoney(max)}),
          ),
      ),
  };
}
