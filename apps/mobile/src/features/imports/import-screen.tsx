import { countImportChanges } from '@campus/domain';
import FileUp from 'lucide-react-native/icons/file-up';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { navigateBack } from '../../ui/navigate-back';
import { ErrorNotice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { useConfirmation } from '../../ui/use-confirmation';
import { ImportGuide } from './import-guide';
import { ImportResultList } from './import-result-list';
import { useFileImport, type FileImport, type ImportTarget } from './use-file-import';

function MainButton({ fileImport }: { fileImport: FileImport }): ReactNode {
  const { t } = useTranslation(['imports', 'common']);
  const requestConfirmation = useConfirmation();
  const { file, result, isImported, isImporting, previewError, pickFile, startImport } = fileImport;

  if (!file || previewError) return <Button label={t('chooseFile')} icon={FileUp} onPress={pickFile} />;
  if (!result) return <Button label={t('checking')} isBusy onPress={pickFile} />;
  if (result.errors.length > 0)
    return <Button label={t('chooseCorrectedFile')} icon={FileUp} onPress={pickFile} />;

  const counts = countImportChanges(result.rows);
  const changeCount = result.rows.length - counts.unchanged;
  if (isImported || changeCount === 0) return <Button label={t('common:done')} onPress={navigateBack} />;

  const confirmation = {
    title: t('removal.title', { count: counts.removed }),
    message: t('removal.message'),
    confirmLabel: t('removal.confirm'),
  };
  return (
    <Button
      label={t('importChanges', { count: changeCount })}
      isBusy={isImporting}
      onPress={counts.removed > 0 ? () => requestConfirmation(confirmation, startImport) : startImport}
    />
  );
}

interface ImportScreenProps extends PropsWithChildren {
  target: ImportTarget;
  subtitle?: string;
}

/** `children` are the settings that are shown until a file is picked. */
export function ImportScreen({ target, subtitle, children }: ImportScreenProps): ReactNode {
  const { t } = useTranslation('imports');
  const fileImport = useFileImport(target);
  const { file, actionError } = fileImport;
  return (
    <Screen
      title={t(`${target.kind}.title`)}
      subtitle={file && subtitle}
      isScrollable={!file}
      footer={
        <>
          <ErrorNotice error={actionError} />
          <MainButton fileImport={fileImport} />
        </>
      }
    >
      {file ? (
        // The key scrolls the list back to its summary when the import ends.
        <ImportResultList key={String(fileImport.isImported)} fileName={file.name} fileImport={fileImport} />
      ) : (
        <>
          {children}
          <ImportGuide kind={target.kind} />
        </>
      )}
    </Screen>
  );
}
