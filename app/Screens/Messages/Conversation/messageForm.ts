import {asProblem} from '@sanh/common/api/problems';
import {newMessage} from '@sanh/common/messages/endpoints';
import {pickedPhotos} from '../../Shared/Photos/PhotosField';

export const messageForm = newMessage
  .pick({body: true})
  .extend({photos: pickedPhotos})
  .refine(({body, photos}) => body !== '' || photos.length > 0, {
    ...asProblem('required'),
    path: ['body'],
  });
