import {
  cleanFileName,
  FILE_NAME_LENGTH,
  id,
  MAX_FILE_BYTES,
  text,
} from '@freelancer-client-work/rules';
import contentDisposition from 'content-disposition';
import { z } from 'zod';
import { openAttachment } from '../../domain/attachments/records.js';
import { uploadAttachment } from '../../domain/attachments/upload.js';
import { invalid, parse } from '../../domain/errors.js';
import { count, uuid } from '../shapes.js';

export const attachmentRecord = z.object({
  id: uuid,
  ownerId: uuid,
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: count,
  width: count.nullable(),
  height: count.nullable(),
});

const uploadFields = z.object({
  id: id.optional(),
  fileName: z
    .string()
    .transform(cleanFileName)
    .pipe(text('The file name', { max: FILE_NAME_LENGTH })),
});

// One byte over, so that the upload can tell a file that is too large from one that just fits.
const PARTS = { fileSize: MAX_FILE_BYTES + 1, files: 1, fields: 10, fieldSize: 4096 };

const BINARY = { type: 'string', format: 'binary' };

async function upload(ctx, { user, request }) {
  try {
    const part = request.isMultipart() && (await request.file({ limits: PARTS }).catch(() => null));
    if (!part) throw invalid({ file: 'Send one file, as multipart form data.' });
    const fields = parse(uploadFields, {
      id: part.fields.id?.value,
      fileName: part.fields.fileName?.value || part.filename || '',
    });
    return await uploadAttachment(ctx, user, { ...fields, stream: part.file });
  } finally {
    // A sender that is still sending would not get to read the answer.
    request.raw.unpipe().resume();
  }
}

const download = (part, url, summary) => ({
  method: 'GET',
  url,
  summary,
  status: 200,
  schema: { produces: ['application/octet-stream'], response: { 200: BINARY } },
  async run(ctx, { user, params, reply }) {
    const { stream, sizeBytes, mimeType, fileName } = await openAttachment(
      ctx,
      user,
      params.id,
      part,
    );
    reply.headers({
      'content-type': part === 'file' ? mimeType : 'image/webp',
      'content-length': sizeBytes,
      'content-disposition': contentDisposition(part === 'file' ? fileName : 'thumbnail.webp', {
        fallback: part === 'file' && fileName.replace(/[^\x20-\x7E]/g, '_'),
      }),
      'content-security-policy': 'sandbox',
      'x-content-type-options': 'nosniff',
      'cache-control': 'private, max-age=86400, immutable',
      vary: 'Authorization',
    });
    return stream;
  },
});

export const attachmentRoutes = [
  {
    method: 'POST',
    url: '/attachments',
    summary: 'Upload a file',
    limit: 'uploads',
    status: 201,
    response: attachmentRecord,
    schema: {
      consumes: ['multipart/form-data'],
      body: {
        type: 'object',
        required: ['file'],
        properties: {
          id: { type: 'string', format: 'uuid', description: 'A repeat stores nothing new' },
          fileName: { type: 'string', description: "Wins over the part's own name" },
          file: { ...BINARY, description: 'The last part' },
        },
      },
    },
    run: upload,
  },
  download('file', '/attachments/:id', 'Download a file'),
  download('thumbnail', '/attachments/:id/thumbnail', "Download an image's thumbnail"),
];
