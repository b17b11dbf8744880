import {once} from 'node:events';
import {createRequire} from 'node:module';
import {setImmediate} from 'node:timers/promises';
import {Worker} from 'node:worker_threads';
import {Unzip, UnzipInflate} from 'fflate';
import {z} from 'zod';
import {FileRefusal} from './FileRefusal';

/** Room for the most rows that an import takes, as Excel writes them. */
const MAX_UNPACKED_BYTES = 120 * 1024 * 1024;
const MAX_HEAP_MEGABYTES = 384;
const BYTES_AT_A_TIME = 16 * 1024;

const sheetTexts = z.array(z.object({sheet: z.string(), text: z.string()}));

// Given as source, so that it runs the same from TypeScript and from the bundle.
const SHEETS_TO_CSV = `
  const {parentPort, workerData} = require('node:worker_threads');
  const {unparse} = require(workerData.csvLibrary);
  require(workerData.xlsxLibrary)(Buffer.from(workerData.bytes)).then(sheets =>
    parentPort.postMessage(
      sheets.map(({sheet, data}) => ({sheet, text: unparse(data, {newline: '\\n'})})),
    ),
  );
`;

/** Counts what really comes out, since an archive can misstate its sizes. */
async function requireModestSize(bytes: Uint8Array): Promise<void> {
  let unpacked = 0;
  const archive = new Unzip(entry => {
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      unpacked += chunk.length;
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += BYTES_AT_A_TIME) {
    const end = at + BYTES_AT_A_TIME;
    archive.push(bytes.subarray(at, end), end >= bytes.length);
    if (unpacked > MAX_UNPACKED_BYTES) throw new FileRefusal('huge_workbook');
    await setImmediate();
  }
}

/** In a thread of its own: one far-off cell makes a grid that fills any heap. */
async function convertInThread(bytes: Uint8Array): Promise<unknown> {
  const require = createRequire(import.meta.url);
  const thread = new Worker(SHEETS_TO_CSV, {
    eval: true,
    execArgv: [],
    resourceLimits: {maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES},
    workerData: {
      bytes,
      csvLibrary: require.resolve('papaparse'),
      xlsxLibrary: require.resolve('read-excel-file/node'),
    },
  });
  const answer: unknown[] = await Promise.race([
    once(thread, 'message'),
    once(thread, 'exit'),
  ]);
  return answer[0];
}

/** Each sheet of an .xlsx workbook, as CSV. */
export async function readWorkbook(
  bytes: Uint8Array,
): Promise<z.infer<typeof sheetTexts>> {
  try {
    await requireModestSize(bytes);
    return sheetTexts.parse(await convertInThread(bytes));
  } catch (cause) {
    if (cause instanceof FileRefusal) throw cause;
    const outOfMemory =
      cause instanceof Error &&
      'code' in cause &&
      cause.code === 'ERR_WORKER_OUT_OF_MEMORY';
    throw new FileRefusal(outOfMemory ? 'huge_workbook' : 'broken_workbook', {
      cause,
    });
  }
}
