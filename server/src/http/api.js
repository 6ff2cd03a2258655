import multipart from '@fastify/multipart';
import { id } from '@freelancer-client-work/rules';
import { z } from 'zod';
import { authenticate } from '../domain/accounts/sessions.js';
import { forbidden, notFound, parse, Refusal } from '../domain/errors.js';
import { ROUTES } from './routes/index.js';
import { failure } from './shapes.js';

const toJsonSchema = (schema, io) => z.toJSONSchema(schema, { target: 'openapi-3.0', io });

const parameterNames = (url) => [...url.matchAll(/:(\w+)/g)].map(([, name]) => name);

const statusOf = (route) => route.status ?? (route.response ? 200 : 204);

/** Fastify serialises responses by this schema, and the API reference is made from it. */
function describe(route, tag) {
  const params = parameterNames(route.url).map((name) => [name, id]);
  return {
    tags: [tag],
    summary: route.summary,
    ...(route.role && { description: `Only for a ${route.role}.` }),
    ...(route.open && { security: [] }),
    params: toJsonSchema(z.object(Object.fromEntries(params)), 'input'),
    ...(route.query && { querystring: toJsonSchema(route.query, 'input') }),
    ...(route.body && { body: toJsonSchema(route.body, 'input') }),
    response: {
      [statusOf(route)]: route.response ? toJsonSchema(route.response, 'output') : { type: 'null' },
      default: toJsonSchema(failure, 'output'),
    },
    ...route.schema,
  };
}

function readParams(params) {
  const ids = {};
  for (const name of Object.keys(params)) {
    ids[name] = id.safeParse(params[name]).data;
    if (!ids[name]) throw notFound('item');
  }
  return ids;
}

/** Many HTTP clients write a parameter that has no value as `cursor=`. */
const withoutEmpty = (query) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

function mount(app, ctx, route, tag) {
  const status = statusOf(route);
  app.route({
    method: route.method,
    url: route.url,
    schema: describe(route, tag),
    // Before the body is read, so that a stranger cannot make the server take one in.
    async onRequest(request) {
      if (route.open) return route.limit && ctx.limits.spend(route.limit, request.ip);
      const token = request.headers.authorization?.replace(/^Bearer /i, '');
      request.user = await authenticate(ctx, token);
      if (route.role && route.role !== request.user.role) {
        throw forbidden(`Only a ${route.role} can do this.`);
      }
      await ctx.limits.spend(route.limit ?? 'requests', request.user.id);
    },
    async handler(request, reply) {
      const input = {
        user: request.user,
        params: readParams(request.params),
        query: route.query && parse(route.query, withoutEmpty(request.query)),
        body: route.body && parse(route.body, request.body ?? {}),
        request,
        reply,
      };
      reply.code(status).header('cache-control', 'no-store');
      const result = await route.run(ctx, input);
      return status === 204 ? reply.send() : result;
    },
  });
}

export async function api(app, { ctx }) {
  app.decorateRequest('user', null);
  // Requests are checked by the schemas in `rules`, which also clean them, not by Ajv.
  app.setValidatorCompiler(() => () => true);

  // Many HTTP clients give every POST a content type, even an action that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text ? parseJson(request, text, done) : done(null),
  );
  app.addContentTypeParser('*', { parseAs: 'string' }, (_request, text, done) =>
    done(text ? new Refusal('bad_request', 'Send the body as application/json.') : null),
  );

  await app.register(multipart);

  for (const [tag, routes] of Object.entries(ROUTES)) {
    for (const route of routes) mount(app, ctx, route, tag);
  }
}
