import { COLUMN_HEADINGS, listTemplateColumns, type ImportKind } from '@campus/domain';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { Button } from '../../ui/button';
import { DeepCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { ListGroup } from '../../ui/list-group';
import { DetailRow } from '../../ui/list-row';
import { ErrorNotice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useShareSpreadsheet } from '../reports/use-share-spreadsheet';
import { SpreadsheetGraphic } from './spreadsheet-graphic';

function ColumnList({ kind, isRequired }: { kind: ImportKind; isRequired: boolean }): ReactNode {
  const { t } = useTranslation('imports');
  const language = useLanguage();
  const columns = listTemplateColumns(kind, language).filter((column) => column.isRequired === isRequired);
  return (
    <Column gap={8}>
      <Row justify="space-between" gap={8}>
        <Text variant="secondaryStrong" color="textSecondary" role="heading">
          {t(isRequired ? 'requiredColumns' : 'optionalColumns')}
        </Text>
        <Text variant="secondary">{t('example')}</Text>
      </Row>
      <ListGroup>
        {columns.map(({ column, example }) => (
          <DetailRow key={column} label={COLUMN_HEADINGS[column][language]} value={example} />
        ))}
      </ListGroup>
    </Column>
  );
}

/** Explains the file to pick, and offers its template. */
export function ImportGuide({ kind }: { kind: ImportKind }): ReactNode {
  const { t } = useTranslation('imports');
  const shareTemplate = useShareSpreadsheet(`/admin/imports/${kind}/template`, t(`${kind}.templateName`));
  return (
    <>
      <DeepCard hue="attendance">
        <Row gap={16} align="flex-start">
          <Column flex={1} gap={4}>
            <Text variant="heading" role="heading">
              {t(`${kind}.heading`)}
            </Text>
            <Text variant="secondary">{t(`${kind}.introduction`)}</Text>
          </Column>
          <SpreadsheetGraphic />
        </Row>
        <ErrorNotice error={shareTemplate.error} />
        <Button
          label={t('downloadTemplate')}
          icon={Download}
          variant="secondary"
          isCompact
          isBusy={shareTemplate.isPending}
          onPress={() => shareTemplate.mutate('xlsx')}
        />
      </DeepCard>
      <ColumnList kind={kind} isRequired />
      <ColumnList kind={kind} isRequired={false} />
      <Text variant="secondary">{t('fileRules')}</Text>
    </>
  );
}
