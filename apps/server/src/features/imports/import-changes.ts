import type { ImportColumn, ImportRow } from '@campus/domain';

type ColumnValues = Partial<Record<ImportColumn, string | string[] | number | null>>;

function formatValue(value: ColumnValues[ImportColumn]): string {
  return Array.isArray(value) ? value.join(', ') : String(value ?? '');
}

/** Compares `columns` of a record before and after the import. `oldValues` is undefined for a new record. */
export function computeChange(
  columns: ImportColumn[],
  oldValues: ColumnValues | undefined,
  newValues: ColumnValues,
): Pick<ImportRow, 'change' | 'differences'> {
  if (!oldValues) return { change: 'added', differences: [] };
  const differences = columns
    .map((column) => ({
      column,
      oldValue: formatValue(oldValues[column]),
      newValue: formatValue(newValues[column]),
    }))
    .filter(({ oldValue, newValue }) => oldValue !== newValue);
  return { change: differences.length > 0 ? 'updated' : 'unchanged', differences };
}
