import {
  estimateRamadanBoundary,
  listPossibleBoundaryDates,
  RAMADAN_BOUNDARIES,
  ramadanDatesSchema,
  resolveRamadanPeriod,
  type CalendarOverrides,
  type RamadanBoundary,
  type RamadanDates,
} from '@campus/domain';
import type { UseMutationResult } from '@tanstack/react-query';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/button';
import { FormSheet } from '../../ui/form/form-containers';
import { SelectField } from '../../ui/form/select-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import type { Option } from '../../ui/option-sheet';
import { StatusBadge } from '../../ui/status-badge';
import { Text } from '../../ui/text';

const SOURCE_APPEARANCES = {
  estimate: { icon: Hourglass, tone: 'neutral' },
  announced: { icon: BadgeCheck, tone: 'success' },
  personal: { icon: UserRound, tone: 'accent' },
} as const;

/** The form holds empty text for an undecided day. */
const datesFormSchema = v.pipe(
  v.object({ hijriYear: v.number(), firstDay: v.string(), lastDay: v.string() }),
  v.transform(({ hijriYear, firstDay, lastDay }) => ({
    hijriYear,
    firstDay: firstDay || null,
    lastDay: lastDay || null,
  })),
  ramadanDatesSchema,
);

interface RamadanDatesEditorProps {
  /** The part of `overrides` that `mutation` saves. */
  source: keyof CalendarOverrides;
  hijriYear: number;
  overrides: CalendarOverrides;
  mutation: UseMutationResult<void, Error, RamadanDates>;
}

function DatesSheet({
  source,
  hijriYear,
  overrides,
  mutation,
  onClose,
}: RamadanDatesEditorProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation('ramadan');
  const { formatDate } = useFormatters();
  const savedDates = overrides[source].find((dates) => dates.hijriYear === hijriYear);
  const form = useSchemaForm({
    schema: datesFormSchema,
    defaultValues: { hijriYear, firstDay: savedDates?.firstDay ?? '', lastDay: savedDates?.lastDay ?? '' },
    ruleMessages: { lastDay: t('dates.lengthRule') },
  });

  function listOptions(boundary: RamadanBoundary): Option<string>[] {
    const dateOptions = listPossibleBoundaryDates(hijriYear, boundary).map((date) => ({
      value: date,
      label: formatDate(date, 'long'),
      description:
        date === estimateRamadanBoundary(hijriYear, boundary) ? t('dates.sources.estimate') : undefined,
    }));
    return [{ value: '', label: t(`dates.${source}.undecided`) }, ...dateOptions];
  }

  return (
    <FormSheet
      title={t(`dates.${source}.title`)}
      form={form}
      mutation={mutation}
      successMessage={t('dates.saved')}
      onClose={onClose}
    >
      <Text variant="secondary">{t(`dates.${source}.hint`)}</Text>
      <SelectField
        control={form.control}
        name="firstDay"
        label={t('dates.firstDay')}
        options={listOptions('firstDay')}
      />
      <SelectField
        control={form.control}
        name="lastDay"
        label={t('dates.lastDay')}
        hint={t('dates.lastDayHint')}
        options={listOptions('lastDay')}
      />
    </FormSheet>
  );
}

/** Shows the first and last day of Ramadan with their sources, and edits the announced or the personal ones. */
export function RamadanDatesEditor(props: RamadanDatesEditorProps): ReactNode {
  const { t } = useTranslation('ramadan');
  const { formatDate } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);
  const period = resolveRamadanPeriod(props.overrides, props.hijriYear);

  function openSheet(): void {
    props.mutation.reset();
    setIsEditing(true);
  }

  return (
    <>
      <ListGroup>
        {RAMADAN_BOUNDARIES.map((boundary) => {
          const { date, source } = period[boundary];
          return (
            <ListRow
              key={boundary}
              title={t(`dates.${boundary}`)}
              subtitle={formatDate(date, 'long')}
              badge={<StatusBadge {...SOURCE_APPEARANCES[source]} label={t(`dates.sources.${source}`)} />}
            />
          );
        })}
        <Button label={t(`dates.${props.source}.action`)} variant="plain" isCompact onPress={openSheet} />
      </ListGroup>
      {isEditing && <DatesSheet {...props} onClose={() => setIsEditing(false)} />}
    </>
  );
}
