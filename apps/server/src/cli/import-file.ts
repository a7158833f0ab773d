import { readFile, stat, writeFile } from 'node:fs/promises';
import { extname } from 'node:path';
import { MAX_IMPORT_BYTES, spreadsheetOptionsSchema, type ImportResult } from '@campus/domain';
import * as v from 'valibot';
import { parseVariables, serverVariablesSchema } from '../configuration.ts';
import { connectDatabase } from '../database/connect-database.ts';
import { migrateDatabase } from '../database/migrate-database.ts';
import type { Database } from '../database/schema.ts';
import { ImportRefusal, refuseFile } from '../features/imports/import-problems.ts';
import { createTemplate } from '../features/imports/import-template.ts';
import { importRoster } from '../features/imports/roster/roster-import-service.ts';
import { importTimetable } from '../features/imports/timetable/timetable-import-service.ts';
import { listTerms } from '../features/terms/term-repository.ts';
import { OperatorError, runEntryPoint } from '../operator-error.ts';
import { parseImportArguments, USAGE, type ImportArguments } from './import-arguments.ts';
import { formatErrors, formatResult } from './import-output.ts';

const variablesSchema = v.pick(serverVariablesSchema, ['DATABASE_URL', 'CAMPUS_TIME_ZONE']);

function throwFileError(error: Error): never {
  throw new OperatorError(`Cannot use FILE: ${error.message}`);
}

async function writeTemplate({ kind, filePath, language }: ImportArguments): Promise<void> {
  const options = v.safeParse(spreadsheetOptionsSchema, {
    format: extname(filePath).slice(1).toLowerCase(),
    language,
  });
  if (!options.success)
    throw new OperatorError('FILE must end in .xlsx or .csv, and --language must be en or id.');
  await writeFile(filePath, await createTemplate(kind, options.output), { flag: 'wx' }).catch(throwFileError);
  console.log(`Wrote the ${kind} template to ${filePath}.`);
}

async function readContent(filePath: string): Promise<Buffer> {
  const { size } = await stat(filePath).catch(throwFileError);
  if (size > MAX_IMPORT_BYTES) refuseFile('file_too_large');
  return readFile(filePath).catch(throwFileError);
}

async function findTermId(database: Database, termName: string | undefined): Promise<string> {
  const terms = await listTerms(database);
  if (terms.length === 0) throw new OperatorError('No term exists. Create one in the app first.');
  const term = terms.find(({ name }) => name.toLowerCase() === termName?.trim().toLowerCase());
  if (!term)
    throw new OperatorError(
      `--term must be one of ${terms.map(({ name }) => JSON.stringify(name)).join(', ')}.`,
    );
  return term.id;
}

async function importFile({ kind, filePath, isDryRun, termName }: ImportArguments): Promise<ImportResult> {
  const content = await readContent(filePath);
  const variables = parseVariables(variablesSchema, process.env);
  const database = await connectDatabase(variables.DATABASE_URL);
  try {
    await migrateDatabase(database);
    const request = {
      content,
      isDryRun,
      campusTime: { now: new Date(), timeZone: variables.CAMPUS_TIME_ZONE },
    };
    return kind === 'roster'
      ? await importRoster(database, request)
      : await importTimetable(database, await findTermId(database, termName), request);
  } finally {
    await database.destroy();
  }
}

async function printImport(importArguments: ImportArguments): Promise<void> {
  try {
    const result = await importFile(importArguments);
    if (result.errors.length > 0) throw new ImportRefusal(result.errors);
    console.log(formatResult(result, importArguments.isDryRun));
  } catch (error) {
    if (!(error instanceof ImportRefusal)) throw error;
    // An OperatorError ends the process at once, which would truncate a long list in a pipe.
    console.error(formatErrors(error.errors));
    process.exitCode = 1;
  }
}

await runEntryPoint(async () => {
  const importArguments = parseImportArguments(process.argv.slice(2));
  if (!importArguments) console.log(USAGE);
  else if (importArguments.isTemplate) await writeTemplate(importArguments);
  else await printImport(importArguments);
});
