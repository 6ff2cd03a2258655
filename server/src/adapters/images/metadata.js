// Cuts out the blocks that can hold a location. Encoding afresh would lose a PNG's animation and
// change a WebP's pixels.

function png(bytes) {
  const kept = [bytes.subarray(0, 8)];
  for (let at = 8, name; name !== 'IEND';) {
    const end = at + 12 + bytes.readUInt32BE(at);
    name = bytes.toString('latin1', at + 4, at + 8);
    if (!['eXIf', 'tEXt', 'zTXt', 'iTXt'].includes(name)) kept.push(bytes.subarray(at, end));
    at = end;
  }
  return Buffer.concat(kept);
}

const WEBP_METADATA_FLAGS = 0b1100;

function webp(bytes) {
  const kept = [bytes.subarray(0, 12)];
  for (let at = 12; at < 8 + bytes.readUInt32LE(4);) {
    const length = bytes.readUInt32LE(at + 4);
    const end = at + 8 + length + (length % 2);
    if (!['EXIF', 'XMP '].includes(bytes.toString('latin1', at, at + 4)))
      kept.push(bytes.subarray(at, end));
    at = end;
  }
  const result = Buffer.concat(kept);
  result.writeUInt32LE(result.length - 8, 4);
  if (result.toString('latin1', 12, 16) === 'VP8X') result[20] &= ~WEBP_METADATA_FLAGS;
  return result;
}

const GIF_XMP = Buffer.from('!\xFF\x0BXMP DataXMP', 'latin1');

function gif(bytes) {
  const start = bytes.indexOf(GIF_XMP);
  if (start === -1) return bytes;
  let end = start + GIF_XMP.length;
  while (bytes[end] > 0) end += bytes[end] + 1;
  return Buffer.concat([bytes.subarray(0, start), bytes.subarray(end + 1)]);
}

export const WITHOUT_METADATA = { png, webp, gif };
