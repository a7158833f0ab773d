import {
  createImportProblem,
  importRefusalSchema,
  MAX_IMPORT_BYTES,
  rosterImportSchema,
  timetableImportSchema,
  type ImportKind,
  type ImportResult,
} from '@campus/domain';
import { useMutation } from '@tanstack/react-query';
import * as v from 'valibot';
import type { ApiClient } from '../../api/api-client';
import { EXTENDED_TIMEOUT_MS } from '../../api/http-transport';
import { RequestError } from '../../api/request-error';
import { useApiMutation } from '../../api/use-api-query';
import { useDevice } from '../../device/device-context';
import type { DeviceFile } from '../../device/storage-services';
import { TERM_RECORDS_RESOURCE } from '../admin/staff-api';
import { SESSIONS_RESOURCE } from '../attendance/upcoming-session-queries';

export interface ImportTarget {
  kind: ImportKind;
  /** The term of a timetable. */
  termId?: string;
}

export interface FileImport {
  file: DeviceFile | undefined;
  /** The preview of `file` or, once the user has confirmed it, the result of its import. */
  result: ImportResult | undefined;
  isImported: boolean;
  isImporting: boolean;
  previewError: Error | null;
  /** A failure of the file picker or of the import request. */
  actionError: Error | null;
  pickFile: () => void;
  refreshPreview: () => Promise<void>;
  startImport: () => void;
}

const RESULT_SCHEMAS = { roster: rosterImportSchema, timetable: timetableImportSchema };

/** A refusal that names its causes becomes a result with errors, so that the screen shows both alike. */
function convertRefusal(error: unknown): ImportResult {
  if (error instanceof RequestError && v.is(importRefusalSchema, error.details))
    return { rows: [], warnings: [], errors: error.details.errors };
  throw error;
}

async function uploadFile(
  api: ApiClient,
  { kind, termId }: ImportTarget,
  file: DeviceFile,
  isDryRun: boolean,
): Promise<ImportResult> {
  if (file.blob.size > MAX_IMPORT_BYTES)
    return { rows: [], warnings: [], errors: [createImportProblem('file_too_large')] };

  function createForm(): FormData {
    const form = new FormData();
    form.append('file', file.blob, file.name);
    return form;
  }
  const query = { termId, dryRun: String(isDryRun) };
  return api
    .requestJson<ImportResult>(
      { method: 'POST', path: `/admin/imports/${kind}`, query, createForm, timeoutMs: EXTENDED_TIMEOUT_MS },
      RESULT_SCHEMAS[kind],
    )
    .catch(convertRefusal);
}

/** Picks a file, previews it at once, and imports it on request. */
export function useFileImport(target: ImportTarget): FileImport {
  const { filePicker } = useDevice();
  const previewMutation = useApiMutation([], (api, file: DeviceFile) => uploadFile(api, target, file, true));
  const importMutation = useApiMutation([TERM_RECORDS_RESOURCE, SESSIONS_RESOURCE], (api, file: DeviceFile) =>
    uploadFile(api, target, file, false),
  );
  const pickMutation = useMutation({ mutationFn: () => filePicker.pickDocument(), onSuccess: previewFile });
  const file = previewMutation.variables;

  function previewFile(selectedFile: DeviceFile | null | undefined): void {
    if (!selectedFile || importMutation.isPending) return;
    importMutation.reset();
    previewMutation.mutate(selectedFile);
  }

  return {
    file,
    result: importMutation.data ?? previewMutation.data,
    isImported: importMutation.data?.errors.length === 0,
    isImporting: importMutation.isPending,
    previewError: previewMutation.error,
    actionError: pickMutation.error ?? importMutation.error,
    pickFile() {
      if (!pickMutation.isPending) pickMutation.mutate();
    },
    refreshPreview: async () => previewFile(file),
    startImport() {
      if (file) importMutation.mutate(file);
    },
  };
}
