import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

import type { ServerEvent } from '@/api/liveUpdates';
import type { operations } from '@/api/schema.generated';
import type { RequestBody, ResponseBody, Schemas } from '@/api/types';

import type { AccountRecord, Database } from './database';

export interface RequestContext {
  database: Database;
  token: string;
  /** Throws a 401 when the request has no valid token. */
  getCaller(): AccountRecord;
  notifyOtherSessions(event: ServerEvent): void;
}

/** One handler per operation of openapi.json, apart from the operator's upload. */
export type Handlers = {
  [Id in Exclude<keyof operations, 'uploadPack'>]: (
    context: RequestContext,
    request: {
      path: operations[Id]['parameters']['path'];
      body: RequestBody<Id>;
      query: Record<string, string | undefined>;
      headers: Record<string, string | undefined>;
    },
  ) => ResponseBody<Id> | Response;
};

export function throwApiError(status: ContentfulStatusCode, code: Schemas['ErrorCode']): never {
  const body: Schemas['ErrorResponse'] = { code, message: code, fields: {} };
  throw new HTTPException(status, { res: Response.json(body) });
}
