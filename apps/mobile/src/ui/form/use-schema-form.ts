import type { TFunction } from 'i18next';
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

interface SchemaFormOptions<Values, Output> {
  schema: v.GenericSchema<Values, Output>;
  defaultValues: NoInfer<Values>;
  /** The user's text for each field's format or custom rule. Lengths, ranges and empty fields have shared texts. */
  ruleMessages?: Partial<Record<keyof Values, string>>;
}

function translateSharedIssue(issue: v.BaseIssue<unknown>, t: TFunction): string | undefined {
  if (issue.input === '') return t('validation.required');
  switch (issue.type) {
    case 'min_length':
    case 'max_length':
    case 'min_value':
    case 'max_value':
      return t(`validation.${issue.type}`, { limit: Number(issue.requirement) });
    case 'number':
    case 'integer':
      return t('validation.integer');
    default:
      return undefined;
  }
}

/** A form validated by the schema that the server uses, with its errors in the user's language. */
export function useSchemaForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  ruleMessages,
}: SchemaFormOptions<Values, Output>): UseFormReturn<Values, unknown, Output> {
  const { t } = useTranslation();
  return useForm<Values, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver(values) {
      const result = v.safeParse(schema, values, { abortPipeEarly: true });
      if (result.success) return { values: result.output, errors: {} };

      const errors: Record<string, FieldError> = {};
      for (const issue of result.issues) {
        const field = v.getDotPath(issue) ?? 'root';
        errors[field] ??= {
          type: issue.type,
          message: translateSharedIssue(issue, t) ?? ruleMessages?.[field] ?? t('validation.invalid'),
        };
      }
      return { values: {}, errors: errors as FieldErrors<Values> };
    },
  });
}
