import multipart from '@fastify/multipart';
import {Refusal, idSchema} from '@plumbline/core';
import {z} from 'zod';
import {staffOf} from '../auth/guard';
import type {Api, Services} from '../services';
import {attachFile, storagePathFor} from './mediaFiles';
import {FORM_LIMITS, drainUploadForm, openUploadForm} from './uploadForm';

const config = {access: 'staff'} as const;
const params = z.object({id: idSchema});

const UPLOAD_SCHEMA = {
  summary: 'Send the file of a media record',
  description:
    'A multipart form: `id` (of the record), `size` (in bytes, optional) and then `file`. Sending it again changes nothing.',
  consumes: ['multipart/form-data'],
  response: {200: params},
};

const DOWNLOADS = [
  {path: '/media/:id', variant: 'full', summary: 'A photo or clip. Supports Range'},
  {path: '/media/:id/thumbnail', variant: 'thumbnail', summary: "A photo's thumbnail"},
] as const;

export async function mediaRoutes(api: Api, services: Services): Promise<void> {
  // In a scope of its own, so that no other route takes a form.
  await api.register(async scope => {
    await scope.register(multipart, {limits: FORM_LIMITS});
    scope.post('/media', {config, schema: UPLOAD_SCHEMA}, async request => {
      try {
        const {id, ...file} = await openUploadForm(request);
        await attachFile(services, staffOf(request), id, file);
        return {id};
      } finally {
        drainUploadForm(request);
      }
    });
  });

  for (const {path, variant, summary} of DOWNLOADS) {
    api.get(path, {config, schema: {summary, params}}, async (request, reply) => {
      const storagePath = await storagePathFor(services.db, staffOf(request), request.params.id);
      const file = await services.media.read(request.raw, storagePath, variant);
      if (file.statusCode === 404) throw new Refusal('not_found');
      if (file.statusCode >= 500) throw new Error('A media file could not be read');
      return reply.code(file.statusCode).headers(file.headers).send(file.stream);
    });
  }
}
