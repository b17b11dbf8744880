import {isUtf8} from 'node:buffer';
import type {Findings} from '../Findings';
import {FileRefusal} from './FileRefusal';
import {findHeader, type Header} from './findHeader';
import {readWorkbook} from './workbook';

export interface ImportFile {
  name: string;
  bytes: Uint8Array;
}

interface NamedText {
  name: string;
  text: string;
}

/** A CSV file, or one sheet of a workbook as CSV. */
export interface Sheet extends NamedText {
  header: Header;
}

const ZIP_SIGNATURE = '504b0304';
const OLD_OFFICE_SIGNATURE = 'd0cf11e0';

async function textsOf({name, bytes}: ImportFile): Promise<NamedText[]> {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === OLD_OFFICE_SIGNATURE) throw new FileRefusal('old_workbook');
  if (signature === ZIP_SIGNATURE) {
    const sheets = await readWorkbook(bytes);
    return sheets.map(({sheet, text}) => ({
      name: sheets.length > 1 ? `${name} › ${sheet}` : name,
      text,
    }));
  }
  if (!isUtf8(bytes) || bytes.includes(0)) throw new FileRefusal('not_utf8');
  return [
    {name, text: new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n')},
  ];
}

function checkColumns({name: file, header}: Sheet, findings: Findings): void {
  const {format, row, cells, fields} = header;
  for (const [field, schema] of Object.entries(format.row.shape)) {
    if (fields.includes(field) || schema.safeParse(undefined).success) continue;
    const detail = format.headers[field]?.slice(0, 2).join(' / ');
    findings.refuse({file, row, code: 'missing_column', detail});
  }
  for (const [index, column] of cells.entries()) {
    if (!fields[index]) {
      if (column.trim()) findings.ignore(`${file} › ${column}`);
    } else if (fields.indexOf(fields[index]) < index) {
      findings.refuse({file, row, column, code: 'repeated_column'});
    }
  }
}

/** The tables in a file. Its type is told by its content, and theirs by their headers. */
export async function openSheets(
  file: ImportFile,
  findings: Findings,
): Promise<Sheet[]> {
  const sheets: Sheet[] = [];
  try {
    const texts = await textsOf(file);
    for (const {name, text} of texts) {
      const header = findHeader(text);
      if (header) sheets.push({name, text, header});
      else if (text && texts.length > 1) findings.ignore(name);
    }
    if (sheets.length === 0) throw new FileRefusal('no_header');
  } catch (error) {
    if (!(error instanceof FileRefusal)) throw error;
    findings.refuse({file: file.name, code: error.code});
  }
  for (const sheet of sheets) checkColumns(sheet, findings);
  return sheets;
}
