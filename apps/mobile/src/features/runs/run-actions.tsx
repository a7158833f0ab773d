import { formatGpx, type Run } from '@campus/domain';
import { useMutation } from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device-context';
import type { SharedFile } from '../../device/media-services';
import { useUserScope } from '../../runtime/runtime-context';
import { Column } from '../../ui/layout';
import { MutationButton } from '../../ui/mutation-button';
import { navigateBack } from '../../ui/navigate-back';
import { RUN } from './run-record-kinds';
import { useRunFormatters } from './use-run-formatters';

function createGpxFile(run: Run): SharedFile {
  const startTime = DateTime.fromISO(run.startedAt, { locale: 'en' }).toFormat('yyyy-MM-dd-HHmm');
  return { name: `run-${startTime}.gpx`, mimeType: 'application/gpx+xml', content: formatGpx(run) };
}

export function RunActions({ id, run }: { id: string; run: Run }): ReactNode {
  const { t } = useTranslation('runs');
  const { formatKilometers } = useRunFormatters();
  const { shareSheet } = useDevice();
  const { records } = useUserScope();
  const gpxExport = useMutation({ mutationFn: () => shareSheet.shareFile(createGpxFile(run)) });
  const deletion = useMutation({ mutationFn: () => records.deleteRecord(RUN, id), onSuccess: navigateBack });

  return (
    <Column gap={8}>
      {run.points.length > 0 && (
        <MutationButton mutation={gpxExport} label={t('exportGpx')} icon={Share2} variant="secondary" />
      )}
      <MutationButton
        mutation={deletion}
        label={t('delete.action')}
        icon={Trash2}
        variant="destructive"
        confirmation={{
          title: t('delete.title'),
          message: t('delete.message', { distance: formatKilometers(run.distanceM) }),
        }}
        successMessage={t('delete.done')}
      />
    </Column>
  );
}
