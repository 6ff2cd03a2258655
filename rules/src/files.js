export const MAX_FILE_BYTES = 25 * 1024 * 1024;
export const MAX_PIXELS = 120_000_000;
export const FILES_AT_ONCE = 10;
export const FILE_NAME_LENGTH = 255;

const OFFICE = 'application/vnd.openxmlformats-officedocument';
const OPEN_DOCUMENT = 'application/vnd.oasis.opendocument';

const MIME_TYPES_BY_KIND = {
  image: {
    jpg: 'image/jpeg',
    jpeg: 'image/jpeg',
    jfif: 'image/jpeg',
    png: 'image/png',
    apng: 'image/png',
    gif: 'image/gif',
    webp: 'image/webp',
    heic: 'image/heic',
    heif: 'image/heif',
  },
  pdf: { pdf: 'application/pdf' },
  document: {
    doc: 'application/msword',
    dot: 'application/msword',
    docx: `${OFFICE}.wordprocessingml.document`,
    dotx: `${OFFICE}.wordprocessingml.template`,
    docm: 'application/vnd.ms-word.document.macroenabled.12',
    dotm: 'application/vnd.ms-word.template.macroenabled.12',
    odt: `${OPEN_DOCUMENT}.text`,
    ott: `${OPEN_DOCUMENT}.text-template`,
    odg: `${OPEN_DOCUMENT}.graphics`,
    rtf: 'application/rtf',
  },
  sheet: {
    xls: 'application/vnd.ms-excel',
    xlt: 'application/vnd.ms-excel',
    xlsx: `${OFFICE}.spreadsheetml.sheet`,
    xltx: `${OFFICE}.spreadsheetml.template`,
    xlsm: 'application/vnd.ms-excel.sheet.macroenabled.12',
    xltm: 'application/vnd.ms-excel.template.macroenabled.12',
    xlsb: 'application/vnd.ms-excel.sheet.binary.macroenabled.12',
    ods: `${OPEN_DOCUMENT}.spreadsheet`,
    ots: `${OPEN_DOCUMENT}.spreadsheet-template`,
  },
  slides: {
    ppt: 'application/vnd.ms-powerpoint',
    pot: 'application/vnd.ms-powerpoint',
    pps: 'application/vnd.ms-powerpoint',
    pptx: `${OFFICE}.presentationml.presentation`,
    potx: `${OFFICE}.presentationml.template`,
    ppsx: `${OFFICE}.presentationml.slideshow`,
    pptm: 'application/vnd.ms-powerpoint.presentation.macroenabled.12',
    potm: 'application/vnd.ms-powerpoint.template.macroenabled.12',
    ppsm: 'application/vnd.ms-powerpoint.slideshow.macroenabled.12',
    odp: `${OPEN_DOCUMENT}.presentation`,
    otp: `${OPEN_DOCUMENT}.presentation-template`,
  },
  text: {
    txt: 'text/plain',
    log: 'text/plain',
    csv: 'text/csv',
    tsv: 'text/tab-separated-values',
    md: 'text/markdown',
    json: 'application/json',
  },
  zip: { zip: 'application/zip' },
};

const FILE_TYPES = Object.entries(MIME_TYPES_BY_KIND).flatMap(([kind, types]) =>
  Object.entries(types).map(([extension, mimeType]) => ({ kind, extension, mimeType })),
);

export const extensionOf = (fileName) =>
  /\.([^.]*)$/.exec(fileName)?.[1].trim().toLowerCase() ?? '';

/** These two give an allowed type as `{ kind, extension, mimeType }`, or undefined. */
export const typeOfExtension = (extension) =>
  FILE_TYPES.find((type) => type.extension === extension);
export const typeOfMime = (mimeType) => FILE_TYPES.find((type) => type.mimeType === mimeType);

export const isImage = ({ mimeType }) => mimeType.startsWith('image/');

export function formatSize(bytes) {
  if (bytes < 1024) return `${bytes} B`;
  if (bytes < 1000 * 1024) return `${Math.round(bytes / 1024)} KB`;
  const [amount, unit] = bytes < 2 ** 30 ? [bytes / 2 ** 20, 'MB'] : [bytes / 2 ** 30, 'GB'];
  return `${Number(amount.toFixed(1))} ${unit}`;
}

export const FILE_PROBLEMS = {
  empty: (name) => `This file is empty: “${name}”.`,
  tooLarge: (name) => `“${name}” is too large. A file can be up to ${formatSize(MAX_FILE_BYTES)}.`,
  notAllowed: (name) => `“${name}” is not a type that can be sent. Try zipping it.`,
  damaged: (name) => `“${name}” is damaged, and can't be shown as an image.`,
  tooManyPixels: (name) => `“${name}” has over ${MAX_PIXELS / 1e6} million pixels. Try zipping it.`,
};

/** What a picked file claims to be. The server goes by its content instead. */
export const claimedType = ({ fileName, mimeType }) =>
  typeOfExtension(extensionOf(fileName)) ??
  (mimeType?.startsWith('text/') ? undefined : typeOfMime(mimeType));

/** Why a picked file cannot be sent, or null. */
export function fileProblem(file) {
  if (file.sizeBytes === 0) return FILE_PROBLEMS.empty(file.fileName);
  if (file.sizeBytes > MAX_FILE_BYTES) return FILE_PROBLEMS.tooLarge(file.fileName);
  return claimedType(file) ? null : FILE_PROBLEMS.notAllowed(file.fileName);
}

/** Width over height of an image's thumbnail. Very tall or wide ones are cropped. */
export const thumbnailRatio = ({ width, height }) =>
  width && height ? Math.min(2.5, Math.max(0.7, width / height)) : 1;

// Control characters, and the marks that can make "exe.pdf" read as "fdp.exe".
const HIDDEN_IN_NAME = /[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;

/** A name with no folders and nothing hidden in it. */
export const cleanFileName = (name) =>
  name.split(/[/\\]/).at(-1).replace(HIDDEN_IN_NAME, '').trim().replace(/^\.*$/, 'file');
