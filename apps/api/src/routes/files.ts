import { randomIdSchema } from '@alcove/protocol';
import { z } from 'zod';
import { deleteOwnFile, openFile } from '../files/stored-files';
import { uploadFile } from '../files/upload-file';
import { RequestError } from '../request-error';
import type { Services } from '../services';
import { getCaller } from './authentication';
import type { HttpServer } from './http-server';

const paramsSchema = z.object({ id: randomIdSchema });
const uploadQuerySchema = z.object({ purpose: z.literal('avatar').optional() });
const uploadHeadersSchema = z.looseObject({ 'content-length': z.string('is required') });

export function registerFileRoutes(
  server: HttpServer,
  services: Services<'database' | 'clock' | 'blobStorage' | 'fileQuotaBytes'>,
): void {
  // In this scope no body is parsed or buffered, whatever its content type.
  server.register((scope: HttpServer, _options, done) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _body, onParsed) => onParsed(null));

    scope.put('/files/:id', {
      schema: {
        params: paramsSchema,
        querystring: uploadQuerySchema,
        headers: uploadHeadersSchema,
      },
      async handler(request, reply) {
        const upload = {
          id: request.params.id,
          accountId: getCaller(request).accountId,
          // Node's HTTP parser fails the stream unless it delivers exactly this many bytes.
          sizeBytes: Number(request.headers['content-length']),
          isAvatar: request.query.purpose === 'avatar',
        };
        await uploadFile(services, upload, request.raw);
        return reply.code(204).send();
      },
    });
    done();
  });

  server.get('/files/:id', {
    schema: { params: paramsSchema },
    async handler(request, reply) {
      const file = await openFile(services, request.params.id);
      if (!file) throw new RequestError('notFound', 'file does not exist or has expired');
      return reply
        .type('application/octet-stream')
        .header('content-length', file.sizeBytes)
        .send(file.content);
    },
  });

  server.delete('/files/:id', {
    schema: { params: paramsSchema },
    async handler(request, reply) {
      await deleteOwnFile(services, getCaller(request).accountId, request.params.id);
      return reply.code(204).send();
    },
  });
}
