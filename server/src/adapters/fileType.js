import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { extensionOf, typeOfExtension } from '@freelancer-client-work/rules';
import { fileTypeFromFile } from 'file-type';

const BYTE_ORDER_MARK = /^(efbbbf|fffe|feff|0000feff)/;
const OFFICE_KINDS = ['document', 'sheet', 'slides'];

async function isText(path) {
  let first = true;
  for await (const chunk of createReadStream(path)) {
    if (first && BYTE_ORDER_MARK.test(chunk.toString('hex', 0, 4))) return true;
    if (chunk.includes(0)) return false;
    first = false;
  }
  return true;
}

// A zipped project can pass for a Java or Android package, and a binary workbook for a plain zip.
// A PDF's header may follow blank lines.
const ZIP = /^PK\p{Cc}{2}/u;
const SIGNATURES = { zip: ZIP, xlsb: ZIP, pdf: /^\s*%PDF-/ };

const startOf = (path) => text(createReadStream(path, { end: 1023 }));

// A crash leaves NULs in a log, whose colours are escapes, and UTF-16 may come without its mark.
// eslint-disable-next-line no-control-regex
const TEXT_AMONG_NULS = /^[\P{Cc}\s\x1B]+$/u;

/** The allowed type that a file's content shows it to be, or undefined. */
export async function detectFileType(path, fileName) {
  const named = typeOfExtension(extensionOf(fileName));
  // Signatures would read UTF-16 as audio, and text that starts "BM" as a bitmap.
  if (named?.kind === 'text' && (await isText(path))) return named;
  if (SIGNATURES[named?.extension]?.test(await startOf(path))) return named;

  const found = await fileTypeFromFile(path).catch(() => undefined);
  if (!found && named?.kind === 'text')
    return TEXT_AMONG_NULS.test((await startOf(path)).replaceAll('\0', '')) ? named : undefined;
  // Old Office files, and new ones with a password, all share this one container.
  if (found?.ext === 'cfb') return OFFICE_KINDS.includes(named?.kind) ? named : undefined;
  return typeOfExtension(found?.ext);
}
