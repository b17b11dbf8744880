import {z} from 'zod';
import {
  API_ROOT,
  byId,
  defineEndpoints,
  everyone,
  leaseParties,
} from '../api/endpoint';

/** Decides a file's size limit and what its content must be. */
const fileKind = z.enum(['photo', 'plan', 'pdf', 'import']);
export type FileKind = z.infer<typeof fileKind>;

const FILES_ROOT = `${API_ROOT}/files/`;

export function urlOfFile(id: string): string {
  return FILES_ROOT + id;
}

export function idOfFile(url: string): string {
  return url.slice(FILES_ROOT.length);
}

/** How a record names a file: the `url` that its upload answered. */
export const fileUrl = z
  .string()
  .regex(
    new RegExp(`^${FILES_ROOT}[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$`),
  );

export const storedFile = z.object({
  url: fileUrl,
  name: z.string(),
  mimeType: z.string(),
  size: z.int(),
  sha256: z.string(),
  width: z.int().nullable(),
  height: z.int().nullable(),
});
export type StoredFile = z.infer<typeof storedFile>;

export const fileEndpoints = defineEndpoints({
  upload: {
    method: 'POST',
    path: '/uploads/:kind',
    summary: 'Upload a file, to be named by its URL in a later call',
    access: leaseParties,
    carries: 'upload',
    input: z.object({kind: fileKind}),
    output: storedFile,
  },
  download: {
    method: 'GET',
    path: '/files/:id',
    summary: 'Fetch a file that belongs to a record in your scope',
    access: everyone,
    carries: 'download',
    input: byId,
    output: z.custom<{name: string; mimeType: string; bytes: Uint8Array}>(),
  },
});
