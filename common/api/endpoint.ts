import {z} from 'zod';
import type {Role} from '../accounts/models';
import * as field from './fields';

export const API_ROOT = '/api/v1';

/**
 * Who may call: anyone, the operator's own systems by a signed call, or
 * signed-in users in these roles.
 */
export type Access = 'public' | 'system' | readonly Role[];

export const everyone = [
  'tenant',
  'staff',
  'executive',
  'stakeholder',
] as const;
export const leaseParties = ['tenant', 'staff', 'executive'] as const;
export const management = ['staff', 'executive'] as const;
export const executives = ['executive'] as const;
export const tenantsOnly = ['tenant'] as const;

/**
 * One call of the API. The server's routes, the app's services, the forms'
 * checks and the OpenAPI document are all derived from these.
 *
 * The input is flat: fields that the path names travel in it, and the rest go
 * in the query string of a GET or DELETE, or else in the JSON body.
 */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: `/${string}`;
  summary: string;
  access: Access;
  input: z.ZodObject;
  output: z.ZodType;
  /** An upload is a multipart form with a `file`; a download answers bytes. */
  carries?: 'upload' | 'download';
}

export type InputOf<E extends Endpoint> = z.input<E['input']>;
export type CheckedInputOf<E extends Endpoint> = z.output<E['input']>;
export type OutputOf<E extends Endpoint> = z.output<E['output']>;

/** Declares the endpoints of one resource, keeping their exact types. */
export function defineEndpoints<const Table extends Record<string, Endpoint>>(
  table: Table,
): Table {
  return table;
}

export const noInput = z.object({});
export const byId = z.object({id: field.id});
/** Answered as 204. */
export const noOutput = z.void();

export function hasBody({method}: Endpoint): boolean {
  return method !== 'GET' && method !== 'DELETE';
}

export function pathFields({path}: Endpoint): string[] {
  return (path.match(/:\w+/g) ?? []).map(segment => segment.slice(1));
}

export function mayCall({access}: Endpoint, role: Role): boolean {
  return typeof access === 'string'
    ? access === 'public'
    : access.includes(role);
}
