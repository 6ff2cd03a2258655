import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import { MINUTE } from '@freelancer-client-work/rules';
import Fastify from 'fastify';
import { notFound, toRefusal } from '../domain/errors.js';
import { api } from './api.js';
import { pages } from './pages.js';

const BODY_LIMIT = 256 * 1024;
// It bounds silence, not the whole request, so a slow upload may take as long as it needs.
const LONGEST_SILENCE = 2 * MINUTE;

const OPENAPI = {
  info: { title: 'Freelancer Client Work', version: '1' },
  components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
  security: [{ token: [] }],
};

export async function createHttp(ctx) {
  function refuse(error, _request, reply) {
    const { status, code, message, fields, retryAfter } = toRefusal(error, ctx.log);
    if (retryAfter) reply.header('retry-after', retryAfter);
    reply.code(status).send({ code, message, fields });
  }

  const app = Fastify({
    bodyLimit: BODY_LIMIT,
    connectionTimeout: LONGEST_SILENCE,
    trustProxy: ctx.config.trustProxy,
    frameworkErrors: refuse,
  });
  app.setErrorHandler(refuse);
  app.setNotFoundHandler((request, reply) => refuse(notFound('page'), request, reply));

  // Any origin may call: a request carries its own token, and there are no cookies.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 7200,
  });
  await app.register(swagger, { openapi: OPENAPI });
  await app.register(api, { ctx });
  await app.register(pages);
  return app;
}
