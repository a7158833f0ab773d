import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { IMPORT_KINDS, type ImportKind } from '@campus/domain';
import * as v from 'valibot';
import { OperatorError } from '../operator-error.ts';

export const USAGE = `Usage:
  npm run import -- roster FILE [--apply]
  npm run import -- timetable FILE --term NAME [--apply]
  npm run import -- roster|timetable FILE --template [--language en|id]

FILE is CSV or XLSX. Without --apply, the command prints a preview and changes nothing.
With --template, it writes a template to FILE.`;

const OPTIONS = {
  apply: { type: 'boolean' },
  term: { type: 'string' },
  template: { type: 'boolean' },
  language: { type: 'string' },
  help: { type: 'boolean', short: 'h' },
} as const;

export interface ImportArguments {
  kind: ImportKind;
  filePath: string;
  isTemplate: boolean;
  isDryRun: boolean;
  termName: string | undefined;
  language: string | undefined;
}

function readArguments(args: string[]): ImportArguments | null {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  if (values.help) return null;
  const [kind, file] = positionals;
  if (!v.is(v.picklist(IMPORT_KINDS), kind) || !file || positionals.length > 2)
    throw new TypeError(
      `Expected roster or timetable and one FILE, received ${JSON.stringify(positionals)}.`,
    );
  if (values.template && values.apply) throw new TypeError('--template cannot be combined with --apply.');
  return {
    kind,
    // npm runs a script in the package's root, and INIT_CWD is the operator's working directory.
    filePath: resolve(process.env.INIT_CWD ?? '', file),
    isTemplate: Boolean(values.template),
    isDryRun: !values.apply,
    termName: values.term,
    language: values.language,
  };
}

/** Returns null for --help. */
export function parseImportArguments(args: string[]): ImportArguments | null {
  try {
    return readArguments(args);
  } catch (error) {
    throw error instanceof TypeError ? new OperatorError(`${error.message}\n\n${USAGE}`) : error;
  }
}
