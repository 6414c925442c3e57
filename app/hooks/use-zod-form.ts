import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { i18n } from '@/config/i18n';

function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return i18n.t('common.form.tooLong', { count: Number(issue.maximum) });
  }
  const isEmpty = issue.code === 'too_small' || !issue.input;
  return i18n.t(isEmpty ? 'common.form.required' : 'common.form.invalid');
}

/** A form that is checked by the same schema as the server's route. */
export function useZodForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: DefaultValues<Values>,
): UseFormReturn<Values> {
  return useForm({ defaultValues, resolver: zodResolver(schema, { error: describeIssue }) });
}
