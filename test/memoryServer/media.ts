import multipart from '@fastify/multipart';
import {Refusal, idSchema, maxMediaBytes, mayChange, parseInput, withItem} from '@plumbline/core';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import type {Memory} from './memory';

const formSchema = z.object({id: idSchema, file: z.instanceof(Buffer)});

/** Marks the record as uploaded. The file's bytes are neither checked nor kept. */
export async function mediaRoutes(api: FastifyInstance, {bundles, clientIdOf, callerOf}: Memory) {
  await api.register(multipart, {
    attachFieldsToBody: 'keyValues',
    limits: {fileSize: maxMediaBytes('video')},
  });

  api.post('/media', request => {
    const caller = callerOf(request, 'staff');
    const {id} = parseInput(formSchema, request.body);
    const bundle = bundles.get(clientIdOf(id));
    if (bundle.client.facilityId !== caller.facilityId) throw new Refusal('not_found');
    if (!mayChange(caller, bundle, {op: 'patch', resource: 'media', id, fields: {}}))
      throw new Refusal('not_allowed');
    const item = bundle.media.find(other => other.id === id);
    if (!item) throw new Refusal('gone');
    const stored = {...item, storagePath: `${item.clientId}/${id}`, uploaded: true};
    bundles.set(item.clientId, {...bundle, media: withItem(bundle.media, stored, 'id')});
    return {id};
  });
}
