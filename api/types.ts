import type { components, operations } from './schema.generated';

export type Schemas = components['schemas'];

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : void;

type SuccessResponse<Responses> = Responses[keyof Responses & (200 | 201 | 204)];

export type RequestBody<Id extends keyof operations> = JsonContent<
  NonNullable<operations[Id]['requestBody']>
>;

export type ResponseBody<Id extends keyof operations> = JsonContent<
  SuccessResponse<operations[Id]['responses']>
>;

export type ClassOverview = Schemas['ClassOverview'];
export type ClassAssignment = Schemas['AssignmentProgress'];
