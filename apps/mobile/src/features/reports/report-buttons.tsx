import type { Course, SpreadsheetFormat } from '@campus/domain';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../ui/button';
import { Row } from '../../ui/layout';
import { ErrorNotice } from '../../ui/notice';
import { useStaffPrefix } from '../admin/staff-api';
import { useShareSpreadsheet } from './use-share-spreadsheet';

export function ReportButtons({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation('reports');
  const { id, code, classGroup } = course;
  const shareReport = useShareSpreadsheet(
    `${useStaffPrefix()}/courses/${id}/report`,
    t('fileName', { code, classGroup }),
  );

  function getButtonProps(format: SpreadsheetFormat): Omit<ButtonProps, 'label'> {
    return {
      isBusy: shareReport.isPending && shareReport.variables === format,
      isDisabled: shareReport.isPending && shareReport.variables !== format,
      onPress: () => shareReport.mutate(format),
    };
  }

  return (
    <>
      <ErrorNotice error={shareReport.error} />
      <Row gap={8} align="stretch">
        <Button {...getButtonProps('xlsx')} label={t('attendanceSheet')} icon={Share} style={{ flex: 1 }} />
        <Button {...getButtonProps('csv')} label={t('csv')} aria-label={t('csvLabel')} variant="secondary" />
      </Row>
    </>
  );
}
