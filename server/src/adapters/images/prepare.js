import { readFileSync, writeFileSync } from 'node:fs';
import { MAX_PIXELS, thumbnailRatio } from '@freelancer-client-work/rules';
import sharp from 'sharp';
import { WITHOUT_METADATA } from './metadata.js';

const THUMBNAIL_WIDTH = 720;
const THUMBNAIL_BYTES = 80_000;
const JPEG = { quality: 92, chromaSubsampling: '4:4:4' };

sharp.cache(false);
sharp.concurrency(1);

class TooManyPixels extends Error {}

function checkPixels({ width, height }) {
  if (width * height > MAX_PIXELS) throw new TooManyPixels();
}

// Photos from some phones raise harmless warnings, so only errors count as damage.
const load = (bytes, options) =>
  sharp(bytes, { failOn: 'error', limitInputPixels: false, ...options });

/** The decoder has already turned it upright. */
async function fromHeic(bytes) {
  const { default: decode } = await import('heic-decode');
  const images = await decode.all({ buffer: bytes });
  try {
    checkPixels(images[0]);
    const { data, width, height } = await images[0].decode();
    return await load(data, { raw: { width, height, channels: 4 } })
      .flatten({ background: 'white' })
      .jpeg(JPEG)
      .toBuffer();
  } finally {
    images.dispose();
  }
}

/** Upright, and with no metadata but its colour profile. */
async function clean(bytes) {
  const { format, orientation = 1, pages = 1, ...size } = await load(bytes).metadata();
  checkPixels(size);
  const upright = load(bytes).autoOrient().keepIccProfile();
  if (format === 'jpeg') return upright.jpeg(JPEG).toBuffer();
  if (orientation !== 1 && pages === 1)
    return upright.toFormat(format, { lossless: true }).toBuffer();
  const image = WITHOUT_METADATA[format](bytes);
  // Reading every pixel finds damage below what the thumbnail shows.
  await load(image).resize(1, 1, { fit: 'fill' }).raw().toBuffer();
  return image;
}

async function makeThumbnail(bytes, size) {
  const ratio = thumbnailRatio(size);
  for (let most = THUMBNAIL_WIDTH; ; most *= 0.7) {
    const width = Math.ceil(Math.min(most, size.width, size.height * ratio));
    const thumbnail = await load(bytes)
      .resize(width, Math.ceil(width / ratio), { position: 'top' })
      .webp({ quality: 72, effort: 2 })
      .toBuffer();
    if (thumbnail.length < THUMBNAIL_BYTES) return thumbnail;
  }
}

async function convert(bytes, heic) {
  const image = await (heic ? fromHeic(bytes) : clean(bytes));
  const { width, height } = await load(image).metadata();
  return { image, width, height, preview: await makeThumbnail(image, { width, height }) };
}

/** Rewrites `file` and writes its `thumbnail`. Gives its new size, or the `problem` with it. */
export default async function prepare({ file, thumbnail, heic }) {
  const result = await convert(readFileSync(file), heic).catch((error) => ({
    problem: error instanceof TooManyPixels ? 'tooManyPixels' : 'damaged',
  }));
  if (result.problem) return result;
  const { image, preview, width, height } = result;
  writeFileSync(file, image, { flush: true });
  writeFileSync(thumbnail, preview, { mode: 0o600, flush: true });
  return { width, height, sizeBytes: image.length };
}
