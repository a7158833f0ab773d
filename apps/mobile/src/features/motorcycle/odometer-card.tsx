import { findHighestReading, odometerKmSchema } from '@campus/domain';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FormSheet } from '../../ui/form/form-containers';
import { createIntegerTextSchema } from '../../ui/form/integer-text-schemas';
import { NumberField } from '../../ui/form/number-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Column, Row } from '../../ui/layout';
import { Statistic } from '../../ui/statistic';
import { Text } from '../../ui/text';
import { useSaveOdometer, type ServiceLog } from './service-log-queries';
import { useServiceFormatters } from './use-service-formatters';

function OdometerSheet({ log, onClose }: { log: ServiceLog; onClose: () => void }): ReactNode {
  const { t } = useTranslation('motorcycle');
  const { formatDateAndOdometer } = useServiceFormatters();
  const highestNote = findHighestReading(log.notes);
  const currentKmSchema = v.pipe(
    odometerKmSchema,
    v.check((odometerKm) => odometerKm >= (highestNote?.odometerKm ?? 0)),
  );
  const form = useSchemaForm({
    schema: v.object({ odometerKm: createIntegerTextSchema(currentKmSchema) }),
    defaultValues: { odometerKm: String(log.odometer?.odometerKm ?? '') },
    ruleMessages: {
      odometerKm: highestNote
        ? t('odometer.belowNote', {
            topic: t(`topics.${highestNote.topicId}.title`),
            note: formatDateAndOdometer(highestNote),
          })
        : undefined,
    },
  });
  return (
    <FormSheet
      title={t('odometer.title')}
      form={form}
      mutation={useSaveOdometer()}
      successMessage={t('odometer.saved')}
      onClose={onClose}
    >
      <NumberField
        control={form.control}
        name="odometerKm"
        label={t('odometer.current')}
        hint={t('odometer.hint')}
        unit="km"
        autoFocus
        selectTextOnFocus
      />
    </FormSheet>
  );
}

export function OdometerCard({ log }: { log: ServiceLog }): ReactNode {
  const { t } = useTranslation('motorcycle');
  const { formatDate, formatNumber } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);
  const { odometer } = log;
  return (
    <Card gap={0}>
      <Row gap={12} isWrapping>
        {odometer ? (
          <Statistic
            label={t('odometer.readOn', { date: formatDate(odometer.date, 'short') })}
            value={formatNumber(odometer.odometerKm)}
            unit="km"
          />
        ) : (
          <Column flex={1} style={{ minWidth: 140 }}>
            <Text variant="bodyStrong">{t('odometer.title')}</Text>
            <Text variant="secondary">{t('odometer.empty')}</Text>
          </Column>
        )}
        <Button
          label={t(odometer ? 'odometer.update' : 'odometer.enter')}
          icon={Gauge}
          variant="secondary"
          isCompact
          onPress={() => setIsEditing(true)}
        />
      </Row>
      {isEditing && <OdometerSheet log={log} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
