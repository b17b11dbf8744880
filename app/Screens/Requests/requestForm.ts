import {requestEndpoints} from '@sanh/common/requests/endpoints';
import type {z} from 'zod';
import {pickedPhotos} from '../Shared/Photos/PhotosField';

export const requestForm = requestEndpoints.submit.input
  .omit({localId: true, photoUrls: true})
  .extend({photos: pickedPhotos});

export type TypedRequest = z.input<typeof requestForm>;
export type CheckedRequest = z.output<typeof requestForm>;
