import {z} from 'zod';
import {byId, defineEndpoints, management, noOutput} from '../api/endpoint';
import * as field from '../api/fields';
import {pageInput, pageOf} from '../api/paging';
import {categoryInput, centerInput, floorInput, storeInput} from './inputs';
import {category, center, floor, store, unit} from './models';

const inCenter = {centerId: field.id};
const byUnit = z.object({...inCenter, code: field.unitCode});

export const centerEndpoints = defineEndpoints({
  create: {
    method: 'POST',
    path: '/centers',
    summary: 'Add a center, which the staff member who adds it then manages',
    access: management,
    input: centerInput,
    output: center,
  },
  update: {
    method: 'PATCH',
    path: '/centers/:id',
    summary: 'Change the details or hours of a center',
    access: management,
    input: centerInput.partial().extend(byId.shape),
    output: center,
  },
  remove: {
    method: 'DELETE',
    path: '/centers/:id',
    summary: 'Remove a center with its floors, units and stores',
    access: management,
    input: byId,
    output: noOutput,
  },
});

export const floorEndpoints = defineEndpoints({
  create: {
    method: 'POST',
    path: '/centers/:centerId/floors',
    summary: 'Add a floor',
    access: management,
    input: floorInput.extend(inCenter),
    output: floor,
  },
  update: {
    method: 'PATCH',
    path: '/floors/:id',
    summary: 'Rename a floor or change its plan',
    access: management,
    input: floorInput.partial().extend(byId.shape),
    output: floor,
  },
  remove: {
    method: 'DELETE',
    path: '/floors/:id',
    summary: 'Remove a floor that has no stores',
    access: management,
    input: byId,
    output: noOutput,
  },
});

export const unitEndpoints = defineEndpoints({
  list: {
    method: 'GET',
    path: '/centers/:centerId/units',
    summary: 'List the units of a center by code',
    access: management,
    input: z.object({...inCenter, ...pageInput}),
    output: pageOf(unit),
  },
  create: {
    method: 'POST',
    path: '/centers/:centerId/units',
    summary: 'Add a vacant unit',
    access: management,
    input: byUnit,
    output: unit,
  },
  remove: {
    method: 'DELETE',
    path: '/centers/:centerId/units',
    summary: 'Remove a unit that no store or lease names',
    access: management,
    input: byUnit,
    output: noOutput,
  },
});

export const categoryEndpoints = defineEndpoints({
  create: {
    method: 'POST',
    path: '/categories',
    summary: 'Add a category',
    access: management,
    input: categoryInput,
    output: category,
  },
  update: {
    method: 'PATCH',
    path: '/categories/:id',
    summary: 'Change the names, parent or keywords of a category',
    access: management,
    input: categoryInput.partial().extend(byId.shape),
    output: category,
  },
  remove: {
    method: 'DELETE',
    path: '/categories/:id',
    summary: 'Remove a category that nothing uses',
    access: management,
    input: byId,
    output: noOutput,
  },
});

export const storeEndpoints = defineEndpoints({
  create: {
    method: 'POST',
    path: '/stores',
    summary: 'Add a store or service',
    access: management,
    input: storeInput.extend(inCenter),
    output: store,
  },
  update: {
    method: 'PATCH',
    path: '/stores/:id',
    summary: 'Change a store; a new tenant unlinks its brand',
    access: management,
    input: storeInput.partial().extend(byId.shape),
    output: store,
  },
  remove: {
    method: 'DELETE',
    path: '/stores/:id',
    summary: 'Remove a store, leaving its unit vacant',
    access: management,
    input: byId,
    output: noOutput,
  },
});
