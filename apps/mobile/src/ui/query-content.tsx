import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../i18n/use-error-message';
import { ErrorNotice } from './notice';
import { ListSkeleton } from './skeleton';
import { IconEmblem, StateMessage } from './state-message';
import { usePendingAction } from './use-pending-action';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading and error states. After a failed refresh, the cached content stays visible. */
export function QueryContent<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [isRetrying, retryQuery] = usePendingAction(query.refetch);
  const retryAction = { label: t('retry'), onPress: retryQuery, isBusy: isRetrying };

  if (query.data !== undefined) {
    return (
      <>
        <ErrorNotice error={query.error} action={retryAction} />
        {children(query.data)}
      </>
    );
  }
  if (!query.error) return skeleton;
  return (
    <StateMessage
      graphic={<IconEmblem icon={CloudOff} tone="neutral" />}
      title={t('loadFailed')}
      message={getErrorMessage(query.error)}
      action={retryAction}
    />
  );
}
