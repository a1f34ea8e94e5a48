import multipart from '@fastify/multipart';
import {
  createTextSchema,
  idParamsSchema,
  idSchema,
  MAX_PHOTO_BYTES,
  ownVehicleSchema,
  photoOrderRequestSchema,
  photoSchema,
  photoUploadQuerySchema,
} from '@tabelou/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError, createValidationError } from '../core/errors';
import { getUser, requireUser } from '../middleware/authentication';
import { addPhoto } from '../services/photos/add-photo';
import { readPhoto } from '../services/photos/read-photo';
import { arrangePhotos, deletePhoto } from '../services/photos/vehicle-photos';
import { buildOwnVehicle } from '../services/vehicles/vehicle-detail';
import { NO_CONTENT_RESPONSE } from './no-content';
import type { Router } from './router';

const DOWNLOAD_ROUTES = [
  { url: '/photos/:storageKey', variant: 'full', summary: 'Download a photo as JPEG' },
  { url: '/photos/:storageKey/thumbnail', variant: 'thumbnail', summary: 'Download its thumbnail' },
] as const;
/** A file never changes; the lifetime bounds how long a cache serves a withdrawn photo. */
const CACHE_DIRECTIVES = 'max-age=86400, immutable';
const MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024;

function createPhotoSizeError(): ApiError {
  return new ApiError('payload_too_large', `photo exceeds ${MAX_PHOTO_BYTES} bytes.`);
}

async function readPhotoField(request: FastifyRequest): Promise<Buffer> {
  if (Number(request.headers['content-length']) > MAX_PHOTO_BYTES + MAX_MULTIPART_OVERHEAD_BYTES) {
    throw createPhotoSizeError();
  }
  if (!request.isMultipart()) {
    throw new ApiError('unsupported_media_type', 'Send photo as multipart/form-data.');
  }
  try {
    const file = await request.file();
    if (file?.fieldname === 'photo') return await file.toBuffer();
  } catch (error) {
    throw error instanceof request.server.multipartErrors.RequestFileTooLargeError
      ? createPhotoSizeError()
      : createValidationError({ photo: 'invalid' });
  }
  throw createValidationError({ photo: 'required' });
}

export const photosRouter: Router = async (app, { context }) => {
  await app.register(multipart, {
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024 },
  });
  const onRequest = requireUser(context);

  app.post(
    '/vehicles/:id/photos',
    {
      onRequest,
      schema: {
        summary: 'Append the image in the multipart field `photo`',
        consumes: ['multipart/form-data'],
        params: idParamsSchema,
        querystring: photoUploadQuerySchema,
        response: { 201: photoSchema },
      },
    },
    async (request, reply) => {
      const photo = await addPhoto(context, {
        ownerId: getUser(request).id,
        vehicleId: request.params.id,
        photoId: request.query.photoId,
        bytes: await readPhotoField(request),
      });
      return reply.status(201).send(photo);
    },
  );

  app.put(
    '/vehicles/:id/photos',
    {
      onRequest,
      schema: {
        summary: 'Set the order of the photos and remove those not listed',
        params: idParamsSchema,
        body: photoOrderRequestSchema,
        response: { 200: ownVehicleSchema },
      },
    },
    async (request) => {
      const owner = getUser(request);
      const { params, body } = request;
      const vehicle = await arrangePhotos(context, owner.id, params.id, () => body.photoIds);
      return buildOwnVehicle(context, context.database, vehicle, owner);
    },
  );

  app.delete(
    '/vehicles/:id/photos/:photoId',
    {
      onRequest,
      schema: {
        summary: 'Remove a photo',
        params: idParamsSchema.extend({ photoId: idSchema }),
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await deletePhoto(context, getUser(request).id, request.params.id, request.params.photoId);
      return reply.status(204).send();
    },
  );

  for (const { url, variant, summary } of DOWNLOAD_ROUTES) {
    app.get(
      url,
      {
        // One screen of results loads twenty images, for every buyer behind a carrier's address.
        config: { rateLimit: false },
        schema: {
          summary,
          params: z.object({ storageKey: idSchema }),
          querystring: z.object({
            access: createTextSchema(100).optional().describe('Opens an unpublished photo'),
          }),
        },
      },
      async ({ params, query }, reply) => {
        const photo = await readPhoto(context, params.storageKey, variant, query.access);
        return reply
          .type('image/jpeg')
          .header('cache-control', `${photo.isPublic ? 'public' : 'private'}, ${CACHE_DIRECTIVES}`)
          .send(photo.bytes);
      },
    );
  }
};
