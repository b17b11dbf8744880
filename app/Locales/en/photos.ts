export const photos = {
  add: 'Add photo',
  camera: 'Take a photo',
  gallery: 'Choose from gallery',
  photo: 'Photo',
  numbered: 'Photo {{number}}',
  remove: 'Remove photo {{number}}',
  cameraDenied:
    'Sảnh is not allowed to use the camera. To take a photo, allow it in your phone’s settings.',
  galleryDenied:
    'Sảnh is not allowed to open your photos. To choose one, allow it in your phone’s settings.',
  failed: 'A photo could not be added. Try again, or choose another.',
};
