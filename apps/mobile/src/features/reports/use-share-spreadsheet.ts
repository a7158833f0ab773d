import { SPREADSHEET_MIME_TYPES, type SpreadsheetFormat } from '@campus/domain';
import type { UseMutationResult } from '@tanstack/react-query';
import { EXTENDED_TIMEOUT_MS } from '../../api/http-transport';
import { useApiMutation } from '../../api/use-api-query';
import { useDevice } from '../../device/device-context';
import { useLanguage } from '../../i18n/use-language';

/** Downloads the spreadsheet at `path` in the user's language, and opens the share sheet with it. */
export function useShareSpreadsheet(
  path: string,
  baseName: string,
): UseMutationResult<void, Error, SpreadsheetFormat> {
  const { shareSheet } = useDevice();
  const language = useLanguage();
  return useApiMutation([], async (api, format) => {
    const mimeType = SPREADSHEET_MIME_TYPES[format];
    const content = await api.requestFile(
      { path, query: { format, language }, timeoutMs: EXTENDED_TIMEOUT_MS },
      mimeType,
    );
    await shareSheet.shareFile({ name: `${baseName}.${format}`, mimeType, content });
  });
}
