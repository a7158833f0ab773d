import type { User } from '@campus/domain';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EXTENDED_TIMEOUT_MS } from '../../api/http-transport';
import { useDevice } from '../../device/device-context';
import { useRuntime, useUserScope } from '../../runtime/runtime-context';
import { ActionRow } from '../../ui/menu-row';
import { showToast } from '../../ui/toast';
import { useConfirmation } from '../../ui/use-confirmation';
import { useErrorToast } from '../../ui/use-error-toast';

const EXPORT_FILE = { name: 'my-campus-data.json', mimeType: 'application/json' };

export function DownloadDataRow(): ReactNode {
  const { t } = useTranslation('privacy');
  const { shareSheet } = useDevice();
  const { api, sync } = useUserScope();
  const download = useMutation({
    async mutationFn() {
      await sync.uploadNow();
      const content = await api.requestFile(
        { path: '/me/export', timeoutMs: EXTENDED_TIMEOUT_MS },
        EXPORT_FILE.mimeType,
      );
      await shareSheet.shareFile({ ...EXPORT_FILE, content });
    },
    onError: useErrorToast(),
  });
  return (
    <ActionRow icon={Download} title={t('download')} isBusy={download.isPending} onPress={download.mutate} />
  );
}

export function DeleteAccountRow({ user }: { user: User }): ReactNode {
  const { t } = useTranslation('privacy');
  const { accounts } = useRuntime();
  const { api } = useUserScope();
  const requestConfirmation = useConfirmation();
  // If the response is lost, the next request learns of the deletion from refresh and erases the phone's data.
  const deletion = useMutation({
    async mutationFn() {
      await api.requestNoContent({ method: 'DELETE', path: '/me' });
      await accounts.signOut();
      showToast('success', t('deletion.done'));
    },
    onError: useErrorToast(),
  });

  function confirmDeletion(): void {
    const message =
      user.rosterLink === 'linked'
        ? `${t('deletion.message')}\n\n${t('deletion.attendanceWarning')}`
        : t('deletion.message');
    requestConfirmation(
      { title: t('deletion.title'), message, confirmLabel: t('deletion.action') },
      deletion.mutate,
    );
  }

  return (
    <ActionRow
      icon={Trash}
      title={t('deletion.action')}
      isDestructive
      isBusy={deletion.isPending}
      onPress={confirmDeletion}
    />
  );
}
