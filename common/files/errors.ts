import type {ErrorCatalog} from '../api/errorCatalog';

export const fileErrors = {
  file_too_large: [413, 'The file is too large'],
  image_too_large: [413, 'The image has more than 40 megapixels'],
  not_an_image: [415, 'The file is not a whole JPEG, PNG or WebP image'],
  not_a_pdf: [415, 'The file is not a PDF'],
  pdf_protected: [422, 'The PDF is protected by a password'],
  pdf_broken: [422, 'The PDF is damaged'],
  file_unavailable: [422, 'An attached file is gone; upload it again'],
} satisfies ErrorCatalog;
