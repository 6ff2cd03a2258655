import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { typeOfExtension } from '@freelancer-client-work/rules';
import sharp from 'sharp';
import { refused } from './support/checks.js';
import {
  cornersOf,
  HEIC,
  noise,
  office,
  OLD_OFFICE,
  pdf,
  photo,
  png,
  UPRIGHT,
  zip,
} from './support/files.js';
import { startMarketplace } from './support/marketplace.js';
import { fileForm, upload } from './support/samples.js';

const market = await startMarketplace();
after(market.close);
const ama = await market.freelancer();

const mime = (extension) => typeOfExtension(extension).mimeType;
const attempt = (...file) => ama.call('POST', '/attachments', fileForm(...file));

async function roundTrip(fileName, sent) {
  const record = await upload(ama, fileName, sent);
  const path = `/attachments/${record.id}`;
  const response = await fetch(market.url + path, {
    headers: { authorization: `Bearer ${ama.token}` },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  assert.equal(bytes.length, record.sizeBytes);
  const thumbnail = record.width && (await ama.get(`${path}/thumbnail`));
  return { ...record, bytes, thumbnail, headers: response.headers };
}

const DOCUMENTS = [
  ['brief.pdf', pdf(), 'pdf'],
  ['BRIEF.PDF', pdf(), 'pdf'],
  ['from a web form.pdf', Buffer.concat([Buffer.from('\r\n\r\n'), pdf()]), 'pdf'],
  ['no extension', pdf(), 'pdf'],
  ...['docx', 'xlsx', 'pptx'].map((type) => [`new.${type}`, office(mime(type)), type]),
  ['misnamed.xlsx', office(mime('docx')), 'docx'],
  ...'doc dot xls xlt ppt pps pot'.split(' ').map((type) => [`old.${type}`, OLD_OFFICE, type]),
  ['macros.dotm', office('application/vnd.ms-word.template.macroEnabledTemplate'), 'dotm'],
  ['macros.xltm', office('application/vnd.ms-excel.template.macroEnabled'), 'xltm'],
  ['macros.potm', office('application/vnd.ms-powerpoint.template.macroEnabled'), 'potm'],
  ['macros.ppsm', office('application/vnd.ms-powerpoint.slideshow.macroEnabled'), 'ppsm'],
  ['binary.xlsb', zip({ 'xl/workbook.bin': 'Sheets' }), 'xlsb'],
  ['with a password.docx', OLD_OFFICE, 'docx'],
  ...['odt', 'ott', 'ots', 'otp'].map((type) => [`a.${type}`, zip({ mimetype: mime(type) }), type]),
  ['letter.doc', '{\\rtf1 Dear Daniel}', 'rtf'],
  ['logos.zip', zip({ 'logo.svg': '<svg/>' }), 'zip'],
  ['java project.zip', zip({ 'META-INF/MANIFEST.MF': 'Manifest-Version: 1.0' }), 'zip'],
  ['shift-jis.csv', Buffer.from('96bc914f2c944e97ee0d0a', 'hex'), 'csv'],
  ['utf-16.txt', Buffer.from('\uFEFFNotes', 'utf16le'), 'txt'],
  ['utf-16 with no mark.txt', Buffer.from('Notes', 'utf16le'), 'txt'],
  ['crashed.log', 'started\n\0\0\0started again\n', 'log'],
  ['crashed in colour.log', '\x1B[32mstarted\x1B[0m\n\0\0\0', 'log'],
  ['cars.csv', 'BMW 320d,2019\n', 'csv'],
  ['markup.md', '<html><script>alert(1)</script></html>', 'md'],
  ['broken.json', '{"a":', 'json'],
  ['one byte.log', '\n', 'log'],
];

for (const [fileName, sent, type] of DOCUMENTS) {
  test(`${fileName} is taken as ${type}, and comes back byte for byte`, async () => {
    const file = await roundTrip(fileName, sent);
    assert.deepEqual([file.fileName, file.mimeType, file.width], [fileName, mime(type), null]);
    assert.ok(file.bytes.equals(Buffer.from(sent)));
    assert.equal(file.headers.get('content-type'), mime(type));
  });
}

test('other types are refused by name, whatever they are called', async () => {
  const program = Buffer.concat([Buffer.from('MZ')], 512);
  const files = {
    'logo.svg': '<svg xmlns="http://www.w3.org/2000/svg"/>',
    'logo.png': '<svg xmlns="http://www.w3.org/2000/svg"/>',
    'page.html': '<!doctype html>',
    'page.pdf': '<!doctype html>',
    'setup.exe': program,
    'setup.txt': program,
    'dump.txt': noise(4096),
    'zeros.txt': Buffer.alloc(64),
    'setup.zip': program,
    'setup.msi': OLD_OFFICE,
  };
  for (const [name, bytes] of Object.entries(files))
    await refused(attempt(name, bytes), 415, new RegExp(`${name}.*zipping`));
});

test('a damaged image is refused, even if only its end is missing', async () => {
  const raw = { width: 200, height: 2000, channels: 3 };
  for (const format of ['jpeg', 'png', 'webp']) {
    const whole = await sharp(noise(1_200_000), { raw }).toFormat(format).toBuffer();
    await refused(attempt(`cut.${format}`, whole.subarray(0, whole.length * 0.9)), 415, /damaged/);
  }
  await refused(attempt('cut.heic', HEIC.subarray(0, 200)), 415, /damaged/);
});

test('an image with too many pixels is refused before it is decoded', async () => {
  const jpeg = await photo();
  const frame = jpeg.lastIndexOf(Buffer.from('ffc0', 'hex'));
  jpeg.writeUInt16BE(20_000, frame + 5);
  jpeg.writeUInt16BE(20_000, frame + 7);
  await refused(attempt('huge.jpg', jpeg), 413, /120 million pixels/);
});

async function assertUprightAndPrivate({ width, height, bytes, thumbnail }) {
  assert.deepEqual([width, height], [120, 180]);
  for (const image of [bytes, thumbnail]) {
    assert.equal(await cornersOf(image), UPRIGHT);
    const { exif, xmp } = await sharp(image).metadata();
    assert.deepEqual([exif, xmp], [undefined, undefined]);
  }
}

for (const format of ['jpeg', 'png', 'webp']) {
  test(`a ${format} shows upright in every orientation, and loses its location`, async () => {
    for (let orientation = 1; orientation <= 8; orientation += 1) {
      const sent = await photo(orientation, format);
      assert.ok((await sharp(sent).metadata()).exif);
      await assertUprightAndPrivate(await roundTrip(`photo.${format}`, sent));
    }
  });
}

test('HEIC becomes a JPEG that is turned once, even if it is labelled as a JPEG', async () => {
  for (const name of ['photo.HEIC', 'photo.jpg']) {
    const file = await roundTrip(name, HEIC);
    assert.deepEqual([file.fileName, file.mimeType], ['photo.jpg', 'image/jpeg']);
    assert.equal((await sharp(file.bytes).metadata()).format, 'jpeg');
    await assertUprightAndPrivate(file);
  }
});

test('PNG, GIF and WebP keep their pixels and their animation', async () => {
  const raw = { width: 40, height: 90, pageHeight: 30, channels: 3 };
  const pixels = (bytes) => sharp(bytes, { animated: true }).raw().toBuffer();
  for (const format of ['png', 'gif', 'webp']) {
    const sent = await sharp(noise(40 * 90 * 3), { raw })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">GPSLatitude</x:xmpmeta>')
      .toFormat(format)
      .toBuffer();
    const { bytes, height } = await roundTrip(`clip.${format}`, sent);
    assert.equal(height, format === 'png' ? 90 : 30);
    assert.ok((await pixels(bytes)).equals(await pixels(sent)), format);
    assert.ok(!bytes.includes('GPSLatitude'), format);
  }
});

test('a thumbnail stays under 80 kB, and a long screenshot shows its top', async () => {
  const raw = { width: 900, height: 1200, channels: 3 };
  const grainy = await sharp(noise(900 * 1200 * 3), { raw })
    .png()
    .toBuffer();
  assert.ok((await roundTrip('grain.png', grainy)).thumbnail.length < 80_000);

  const tall = await roundTrip('page.png', await png(540, 6000));
  assert.deepEqual([tall.width, tall.height], [540, 6000]);
  assert.equal(await cornersOf(tall.thumbnail), 'red lime red lime');
});

test('an image of any shape gets a thumbnail', async () => {
  for (const [width, height] of [
    [1, 1],
    [1, 3000],
    [3000, 1],
    [2, 20_000],
  ]) {
    const file = await roundTrip('sliver.png', await png(width, height));
    assert.deepEqual([file.width, file.height], [width, height]);
  }
});
