import type { ImportChange, ImportProblem, ImportResult, ImportRow } from '@campus/domain';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { GroupedList } from '../../ui/grouped-list';
import { IconTile } from '../../ui/icon-tile';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { ChangeRow } from './change-row';
import { ChangeSummary, ErrorSummary } from './import-summary';
import { ProblemRow } from './problem-row';
import type { FileImport } from './use-file-import';

type ResultItem =
  { group: 'errors' | 'warnings'; problem: ImportProblem } | { group: ImportChange; row: ImportRow };

// What can lose data comes first.
const LISTED_CHANGES = ['removed', 'updated', 'added'] as const;

/** Changes are omitted while there are errors, because they were computed without the bad rows. */
function listItems({ errors, warnings, rows }: ImportResult): ResultItem[] {
  const problemItems = [
    ...errors.map((problem) => ({ group: 'errors' as const, problem })),
    ...warnings.map((problem) => ({ group: 'warnings' as const, problem })),
  ];
  if (errors.length > 0) return problemItems;
  const changeItems = LISTED_CHANGES.flatMap((group) =>
    rows.filter(({ change }) => change === group).map((row) => ({ group, row })),
  );
  return [...problemItems, ...changeItems];
}

function renderItem(item: ResultItem): ReactElement {
  return 'row' in item ? (
    <ChangeRow row={item.row} />
  ) : (
    <ProblemRow problem={item.problem} isError={item.group === 'errors'} />
  );
}

function ResultSummary({ result, isImported, refreshPreview }: FileImport): ReactNode {
  if (!result) return null;
  if (result.errors.length > 0)
    return <ErrorSummary errorCount={result.errors.length} onRecheck={refreshPreview} />;
  return <ChangeSummary result={result} isImported={isImported} />;
}

export function ImportResultList({
  fileName,
  fileImport,
}: {
  fileName: string;
  fileImport: FileImport;
}): ReactNode {
  const { t } = useTranslation('imports');
  const { result, previewError, isImporting, refreshPreview, pickFile } = fileImport;
  const items = useMemo(
    () => result && listItems(result).map((item, index) => ({ ...item, key: String(index) })),
    [result],
  );
  return (
    <GroupedList
      query={{ data: items, error: previewError, refetch: refreshPreview }}
      getKey={(item) => item.key}
      getGroupTitle={(item) => t(`groups.${item.group}`)}
      renderItem={renderItem}
      emptyState={
        <Text color="textSecondary" align="center">
          {t('noChanges')}
        </Text>
      }
      header={
        <>
          <Row gap={12}>
            <IconTile icon={FileSpreadsheet} />
            <Text variant="secondaryStrong" numberOfLines={2} style={{ flex: 1 }}>
              {fileName}
            </Text>
            <Button
              label={t('changeFile')}
              variant="plain"
              isCompact
              isDisabled={isImporting}
              onPress={pickFile}
              style={{ paddingHorizontal: 0 }}
            />
          </Row>
          <ResultSummary {...fileImport} />
        </>
      }
    />
  );
}
