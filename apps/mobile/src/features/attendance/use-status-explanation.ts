import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../i18n/use-error-message';
import type { LocalCheckIn } from './check-in-repository';

/** Returns a function that explains a check-in's status, with the reason if it was rejected or refused. */
export function useStatusExplanation(): (checkIn: LocalCheckIn) => string {
  const { t } = useTranslation('attendance');
  const getErrorMessage = useErrorMessage();
  return ({ status, errorCode, rejectReason }) => {
    if (errorCode) return getErrorMessage(errorCode);
    return rejectReason ?? t(status === 'accepted' ? 'detail.accepted' : 'detail.pending');
  };
}
