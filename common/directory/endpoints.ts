import {z} from 'zod';
import {byId, defineEndpoints, everyone} from '../api/endpoint';
import * as field from '../api/fields';
import {pageInput, pageOf} from '../api/paging';
import {center, directoryDelta, store} from './models';

export const directoryEndpoints = defineEndpoints({
  sync: {
    method: 'GET',
    path: '/directory',
    summary: 'Read what changed in the directory since a cursor, or all of it',
    access: everyone,
    input: z.object({cursor: pageInput.cursor}),
    output: directoryDelta,
  },
  listCenters: {
    method: 'GET',
    path: '/centers',
    summary: 'List the centers',
    access: everyone,
    input: z.object(pageInput),
    output: pageOf(center),
  },
  getCenter: {
    method: 'GET',
    path: '/centers/:id',
    summary: 'Read a center with its floors and hours',
    access: everyone,
    input: byId,
    output: center,
  },
  listStores: {
    method: 'GET',
    path: '/stores',
    summary: 'List stores and services',
    access: everyone,
    input: z.object({...pageInput, centerId: field.id.optional()}),
    output: pageOf(store),
  },
  getStore: {
    method: 'GET',
    path: '/stores/:id',
    summary: 'Read a store, with its tenant if that is in your scope',
    access: everyone,
    input: byId,
    output: store,
  },
});
