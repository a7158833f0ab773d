import { isErrorCode } from '@campus/domain';
import { useTranslation } from 'react-i18next';
import { getErrorCode, SERVER_UNREACHABLE } from '../api/request-error';

/** Returns a function that gives the user's text for an error or an error code. */
export function useErrorMessage(): (error: Error | string) => string {
  const { t } = useTranslation('errors');
  return (error) => {
    const code = typeof error === 'string' ? error : getErrorCode(error);
    return code && (code === SERVER_UNREACHABLE || isErrorCode(code)) ? t(code) : t('unknown');
  };
}
