import { SECOND_MS } from '@campus/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useRuntime, useUserScope } from '../../runtime/runtime-context';
import { useErrorToast } from '../../ui/use-error-toast';
import { hasActiveRun } from '../run-recording/active-run-repository';
import { countUnsentData } from './unsent-data';

const FINAL_UPLOAD_TIMEOUT_MS = 3 * SECOND_MS;

/** Uploads what it can, then signs out. If anything would be lost, it names that and asks first. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation(['profile', 'common']);
  const { accounts, device } = useRuntime();
  const { database, sync } = useUserScope();

  async function confirmLosses(): Promise<boolean> {
    const { checkInCount, recordCount } = await countUnsentData(database);
    const losses = [
      checkInCount > 0 && t('signOut.checkIns', { count: checkInCount }),
      recordCount > 0 && t('signOut.records', { count: recordCount }),
      ,
      (await hasActiveRun(database)) && t('signOut.activeRun'),
    ].filter((loss) => loss !== false);
    if (losses.length === 0) return true;
    return device.dialogs.requestConfirmation({
      title: t('signOut.title'),
      message: t('signOut.message', { losses: losses.map((loss) => `• ${loss}`).join('\n') }),
      confirmLabel: t('signOut.confirm'),
      cancelLabel: t('common:cancel'),
      isDestructive: true,
    });
  }

  return useMutation({
    async mutationFn() {
      await Promise.race([
        sync.uploadNow(),
        new Promise<void>((resolve) => setTimeout(resolve, FINAL_UPLOAD_TIMEOUT_MS)),
      ]);
      if (await confirmLosses()) await accounts.signOut();
    },
    onError: useErrorToast(),
  });
}
