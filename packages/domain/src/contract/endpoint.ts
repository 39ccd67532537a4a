import type { z } from 'zod';

/** One route of the API. Its key in the contract is `METHOD /path`, under `/api/v1`. */
export interface Endpoint {
  summary: string;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Left out when the route answers 204 or `produces` something other than JSON. */
  response?: z.ZodType;
  status?: 201 | 202;
  produces?: 'text/html' | 'application/octet-stream';
  /** The body is a form whose fields `body` describes, followed by a part named `file`. */
  multipart?: true;
}

export type Endpoints = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, Endpoint>;
