import { EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import type { HttpBindings } from '@hono/node-server';
import { type Context, Hono } from 'hono';
import { cors } from 'hono/cors';

import type { ServerEvent } from '@/api/liveUpdates';
import openApiDocument from '@/server/openapi.json';

import { type AccountRecord, createDatabase, type Database } from './database';
import { type Handlers, type RequestContext, throwApiError } from './handler';
import { accountHandlers } from './handlers/accountHandlers';
import { assignmentHandlers } from './handlers/assignmentHandlers';
import { classHandlers } from './handlers/classHandlers';
import { familyHandlers } from './handlers/familyHandlers';
import { packHandlers } from './handlers/packHandlers';

const HANDLERS: Handlers = {
  ...accountHandlers,
  ...assignmentHandlers,
  ...classHandlers,
  ...familyHandlers,
  ...packHandlers,
  getHealth: () => ({ status: 'ok' }),
  checkReachability: () => undefined,
};

interface Operation {
  operationId: string;
  responses: object;
  security?: { BearerAuth?: string[] }[];
}

/** Set them with `PATCH /dev/switches`. */
interface Switches {
  delayMs: number;
  /** Closes each connection without a response. */
  isOffline: boolean;
  /** Answers each request with a 500. */
  isFailing: boolean;
}

interface FakeServer {
  app: Hono<{ Bindings: HttpBindings }>;
  database: Database;
  /** Emits the events of a family's own changes, under the token of each recipient. */
  sessionEvents: EventEmitter<Record<string, [ServerEvent]>>;
}

function createRequestContext(
  { database, sessionEvents }: FakeServer,
  authorization = '',
): RequestContext {
  const token = authorization.replace('Bearer ', '');
  function getCaller(): AccountRecord {
    const record = database.accountsByToken.get(token) ?? throwApiError(401, 'unauthorized');
    return database.accounts.includes(record) ? record : throwApiError(401, 'account_deleted');
  }
  function notifyOtherSessions(event: ServerEvent): void {
    for (const [otherToken, record] of database.accountsByToken) {
      if (otherToken !== token && record === getCaller()) sessionEvents.emit(otherToken, event);
    }
  }
  return { database, token, getCaller, notifyOtherSessions };
}

async function handleOperation(
  operation: Operation,
  server: FakeServer,
  { req }: Context,
): Promise<Response> {
  const context = createRequestContext(server, req.header('Authorization'));
  const roles = operation.security?.[0]?.BearerAuth;
  if (roles) {
    const { role } = context.getCaller().account;
    if (roles.length > 0 && !roles.includes(role)) throwApiError(403, 'forbidden');
  }

  const text = await req.text();
  const request = {
    path: req.param(),
    query: req.query(),
    headers: req.header(),
    body: text && JSON.parse(text),
  };
  const result = HANDLERS[operation.operationId as keyof Handlers](context, request as never);
  if (result instanceof Response) return result;
  if (result === undefined) return new Response(null, { status: 204 });
  return Response.json(result, { status: '201' in operation.responses ? 201 : 200 });
}

/** Creates the in-memory server. Its paths, roles and status codes come from openapi.json. */
export function createFakeServer(onChange?: () => void): FakeServer {
  const app: FakeServer['app'] = new Hono();
  const database = createDatabase();
  const server: FakeServer = { app, database, sessionEvents: new EventEmitter() };
  const switches: Switches = { delayMs: 0, isOffline: false, isFailing: false };

  app.use(cors());
  app.patch('/dev/switches', async ({ req, json }) =>
    json(Object.assign(switches, await req.json())),
  );
  app.get('/dev/outbox', ({ req, json }) => {
    const recipients = database.accounts.filter(
      ({ email, resetCode }) => email === req.query('email') && resetCode,
    );
    return json({ messages: recipients.map(({ resetCode }) => ({ code: resetCode })) });
  });

  app.use(async (context, next) => {
    if (switches.delayMs > 0) await setTimeout(switches.delayMs);
    if (switches.isOffline) context.env.incoming.socket.destroy();
    if (switches.isOffline || switches.isFailing) throwApiError(500, 'internal_error');
    await next();
    if (context.res.ok && !['GET', 'HEAD'].includes(context.req.method)) onChange?.();
  });
  for (const [path, operations] of Object.entries(openApiDocument.paths)) {
    for (const [method, operation] of Object.entries(operations as Record<string, Operation>)) {
      if (!(operation.operationId in HANDLERS)) continue;
      app.on(method, path.replace(/{(\w+)}/g, ':$1'), (context) =>
        handleOperation(operation, server, context),
      );
    }
  }
  return server;
}
