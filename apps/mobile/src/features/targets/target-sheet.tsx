import { dhikrIdSchema, targetCountSchema, type Dhikr } from '@campus/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/button';
import { FormSheet } from '../../ui/form/form-containers';
import { createIntegerTextSchema } from '../../ui/form/integer-text-schemas';
import { NumberField } from '../../ui/form/number-field';
import { SelectField } from '../../ui/form/select-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Row } from '../../ui/layout';
import { MutationButton } from '../../ui/mutation-button';
import { useClearTarget, useSaveTarget } from './target-queries';

const PRESET_COUNTS = [33, 100, 300, 1000];

const targetFormSchema = v.object({
  targetId: dhikrIdSchema,
  count: createIntegerTextSchema(targetCountSchema),
});

export interface EditedTarget {
  title: string;
  /** Omit it to let the user choose one of `dhikrChoices`. */
  targetId?: string;
  dhikrChoices?: Dhikr[];
  /** 0 when the target is not set. */
  savedCount?: number;
}

export function TargetSheet({
  title,
  targetId = '',
  dhikrChoices,
  savedCount = 0,
  onClose,
}: EditedTarget & { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['targets', 'dhikr']);
  const { formatNumber } = useFormatters();
  const clearMutation = useClearTarget(targetId);
  const form = useSchemaForm({
    schema: targetFormSchema,
    defaultValues: { targetId, count: savedCount > 0 ? String(savedCount) : '' },
  });
  return (
    <FormSheet
      title={title}
      form={form}
      mutation={useSaveTarget()}
      successMessage={t('form.saved')}
      onClose={onClose}
    >
      {dhikrChoices && (
        <SelectField
          control={form.control}
          name="targetId"
          label={t('form.dhikr')}
          options={dhikrChoices.map((dhikr) => ({ value: dhikr.id, label: dhikr.title }))}
        />
      )}
      <NumberField control={form.control} name="count" label={t('form.count')} unit={t('dhikr:countUnit')} />
      <Row gap={8} isWrapping>
        {PRESET_COUNTS.map((count) => (
          <Button
            key={count}
            label={formatNumber(count)}
            variant="secondary"
            isCompact
            onPress={() => form.setValue('count', String(count), { shouldDirty: true, shouldValidate: true })}
            style={{ flexGrow: 1 }}
          />
        ))}
      </Row>
      {savedCount > 0 && (
        <MutationButton
          label={t('form.clear')}
          variant="destructive"
          mutation={clearMutation}
          successMessage={t('form.cleared')}
          onSuccess={onClose}
        />
      )}
    </FormSheet>
  );
}
