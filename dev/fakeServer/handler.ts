import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

import type { operations } from '@/api/schema.generated';
import type { Schemas } from '@/api/types';

import type { AccountRecord, Database } from './database';

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : void;

type SuccessBody<Responses> = JsonContent<Responses[keyof Responses & (200 | 201 | 204)]>;

export interface RequestContext {
  database: Database;
  token: string;
  /** Throws a 401 when the request has no valid token. */
  getCaller(): AccountRecord;
}

/** One handler per operation of openapi.json, apart from the operator's upload. */
export type Handlers = {
  [Id in Exclude<keyof operations, 'uploadPack'>]: (
    context: RequestContext,
    request: {
      path: operations[Id]['parameters']['path'];
      body: JsonContent<NonNullable<operations[Id]['requestBody']>>;
      query: Record<string, string | undefined>;
      headers: Record<string, string | undefined>;
    },
  ) => SuccessBody<operations[Id]['responses']> | Response;
};

export function throwApiError(status: ContentfulStatusCode, code: Schemas['ErrorCode']): never {
  const body: Schemas['ErrorResponse'] = { code, message: code, fields: {} };
  throw new HTTPException(status, { res: Response.json(body) });
}
