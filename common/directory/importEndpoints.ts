import {z} from 'zod';
import {byId, defineEndpoints, management} from '../api/endpoint';
import {pageInput, pageOf} from '../api/paging';
import {fileUrl} from '../files/endpoints';
import {importProblem} from './importProblems';

export const sheetKind = z.enum(['centers', 'categories', 'stores']);
export type SheetKind = z.infer<typeof sheetKind>;

export const MAX_IMPORT_FILES = sheetKind.options.length;

const tally = z.object({
  added: z.int(),
  changed: z.int(),
  unchanged: z.int(),
  examples: z
    .object({added: z.array(z.string()), changed: z.array(z.string())})
    .describe('The first few of each.'),
});
export type Tally = z.infer<typeof tally>;

const importReport = z.object({
  tallies: z.partialRecord(sheetKind, tally),
  ignored: z
    .array(z.string())
    .describe('Sheets and columns that are no part of the format.'),
  problems: z.array(importProblem).describe('The first hundred.'),
  problemCount: z.int(),
});
export type ImportReport = z.infer<typeof importReport>;

const directoryImport = z.object({
  id: z.uuid(),
  fileNames: z.array(z.string()),
  status: z
    .enum(['checking', 'ready', 'refused', 'importing', 'done', 'failed'])
    .describe('Only an import that is done has changed anything.'),
  progress: z.number().describe('Of the check or the import, from 0 to 1.'),
  report: importReport.nullable(),
  createdAt: z.iso.datetime(),
});
export type DirectoryImport = z.infer<typeof directoryImport>;
export type ImportStatus = DirectoryImport['status'];

export const RUNNING_STATUSES: ImportStatus[] = ['checking', 'importing'];

export const importEndpoints = defineEndpoints({
  list: {
    method: 'GET',
    path: '/imports',
    summary: 'List your own imports',
    access: management,
    input: z.object(pageInput),
    output: pageOf(directoryImport.omit({report: true})),
  },
  start: {
    method: 'POST',
    path: '/imports',
    summary: 'Start checking uploaded files, which changes nothing yet',
    access: management,
    input: z.object({fileUrls: z.array(fileUrl).min(1).max(MAX_IMPORT_FILES)}),
    output: directoryImport,
  },
  get: {
    method: 'GET',
    path: '/imports/:id',
    summary: 'Read the progress, preview or outcome of your import',
    access: management,
    input: byId,
    output: directoryImport,
  },
  confirm: {
    method: 'POST',
    path: '/imports/:id/confirm',
    summary: 'Import the files that passed the check, all or nothing',
    access: management,
    input: byId,
    output: directoryImport,
  },
});
