import { readFileSync } from 'node:fs';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';

const LOCATION = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '60/1 9/1 0/1' } };
const QUARTERS = ['red', 'lime', 'blue', 'yellow'];
/** The colours of a picture's corners, in reading order, when it shows as it was drawn. */
export const UPRIGHT = QUARTERS.join(' ');

/** A sharp image with a colour in each quarter, so that any turn or mirroring shows. */
export function picture(width = 120, height = 180) {
  const quarters = QUARTERS.map(
    (fill, i) =>
      `<rect x="${(i % 2) * 50}%" y="${(i >> 1) * 50}%" width="50%" height="50%" fill="${fill}"/>`,
  );
  return sharp(Buffer.from(`<svg width="${width}" height="${height}">${quarters.join('')}</svg>`));
}

export async function cornersOf(bytes) {
  const pixels = await sharp(bytes).removeAlpha().resize(8, 8, { fit: 'fill' }).raw().toBuffer();
  const names = { 100: 'red', 10: 'lime', 1: 'blue', 110: 'yellow' };
  const lit = (at) => [...pixels.subarray(3 * at, 3 * at + 3)].map((value) => value >> 7).join('');
  return [0, 7, 56, 63].map((at) => names[Number(lit(at))]).join(' ');
}

export const png = (width, height) => picture(width, height).png().toBuffer();

// How a camera stores an upright scene under each EXIF orientation: turned, then mirrored or not.
const STORED = {
  1: [0],
  2: [0, 1],
  3: [180],
  4: [180, 1],
  5: [90, 1],
  6: [270],
  7: [270, 1],
  8: [90],
};

/** As a phone takes it: 120 × 180 when upright, and tagged with a location. */
export async function photo(orientation = 1, format = 'jpeg') {
  const [angle, mirrored] = STORED[orientation];
  const turned = await picture().rotate(angle).png().toBuffer();
  return sharp(turned)
    .flop(Boolean(mirrored))
    .withMetadata({ orientation })
    .withExifMerge(LOCATION)
    .toFormat(format)
    .toBuffer();
}

/** `photo(6)` from `heif-enc`, with an `irot` box added: as on an iPhone, box and EXIF both turn it. */
export const HEIC = readFileSync(new URL('turned.heic', import.meta.url));

/** The same bytes for the same `length`, and they do not compress. */
export function noise(length) {
  const bytes = Buffer.alloc(length);
  for (let at = 0, state = 1; at < length; at += 1) {
    state = Math.imul(state, 1_664_525) + 1_013_904_223;
    bytes[at] = state >>> 24;
  }
  return bytes;
}

/** A PDF's signature, padded to `length`. */
export const pdf = (length = 2048) =>
  Buffer.concat([Buffer.from('%PDF-1.7\n'), noise(length)], length);

/** A zip archive of `{ name: text }`, without compression or a directory. */
export const zip = (entries) =>
  Buffer.concat(
    Object.entries(entries).flatMap(([name, text]) => {
      const header = Buffer.alloc(30);
      header.write('PK\x03\x04');
      header.writeUInt32LE(crc32(text), 14);
      header.writeUInt32LE(text.length, 18);
      header.writeUInt32LE(text.length, 22);
      header.writeUInt16LE(name.length, 26);
      return [header, Buffer.from(name + text)];
    }),
  );

/** A Word, Excel or PowerPoint file of the new kind. */
export const office = (mimeType) =>
  zip({
    '_rels/.rels': '<Relationships/>',
    '[Content_Types].xml': `<Types><Override ContentType="${mimeType}.main+xml"/></Types>`,
  });

export const OLD_OFFICE = Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex')], 512);
