import { COLUMN_HEADINGS, MAX_IMPORT_ROW_COUNT, type ImportProblem } from '@campus/domain';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';

export function ProblemRow({ problem, isError }: { problem: ImportProblem; isError: boolean }): ReactNode {
  const { t } = useTranslation('imports');
  const language = useLanguage();
  const { cause, sheet, row, column, value, conflictsWith } = problem;
  const locationParts = [
    sheet && t('location.sheet', { sheet }),
    row && t('location.row', { row }),
    column && COLUMN_HEADINGS[column][language],
  ];
  return (
    <ListRow
      leading={
        isError ? <IconTile icon={CircleX} tone="danger" /> : <IconTile icon={TriangleAlert} tone="warning" />
      }
      title={locationParts.filter(Boolean).join(' · ') || t('location.file')}
      subtitle={t(`causes.${cause}`, { value, conflictsWith, maxRowCount: MAX_IMPORT_ROW_COUNT })}
    />
  );
}
