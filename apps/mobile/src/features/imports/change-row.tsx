import { COLUMN_HEADINGS, type ImportDifference, type ImportRow } from '@campus/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useLanguage } from '../../i18n/use-language';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';

function DifferenceText({ difference }: { difference: ImportDifference }): ReactNode {
  const { t } = useTranslation('imports');
  const { formatWeekday } = useFormatters();
  const language = useLanguage();
  const { column, oldValue, newValue } = difference;
  const formatValue = (value: string): string =>
    column === 'weekday' ? formatWeekday(Number(value)) : value || t('emptyValue');
  return (
    <Text variant="secondaryStrong" color="accent">
      {`${COLUMN_HEADINGS[column][language]}: ${formatValue(oldValue)} → ${formatValue(newValue)}`}
    </Text>
  );
}

function joinDetails(...details: (string | null)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function ChangeRow({ row }: { row: ImportRow }): ReactNode {
  const { formatWeekday } = useFormatters();
  const differences = row.differences.map((difference) => (
    <DifferenceText key={difference.column} difference={difference} />
  ));

  if ('studentNumber' in row) {
    return (
      <ListRow title={row.fullName} subtitle={joinDetails(row.studentNumber, row.classGroup, row.email)}>
        {differences}
      </ListRow>
    );
  }
  const slot = `${formatWeekday(row.weekday)} ${row.startTime}–${row.endTime}`;
  return (
    <ListRow title={row.courseName} subtitle={joinDetails(slot, row.areaName)}>
      <Text variant="secondary">{joinDetails(row.courseCode, row.classGroup, ...row.lecturerEmails)}</Text>
      {differences}
    </ListRow>
  );
}
