import type {photos as en} from '../en/photos';

export const photos: typeof en = {
  add: 'Thêm ảnh',
  camera: 'Chụp ảnh',
  gallery: 'Chọn từ thư viện',
  photo: 'Ảnh',
  numbered: 'Ảnh {{number}}',
  remove: 'Bỏ ảnh {{number}}',
  cameraDenied:
    'Sảnh chưa được phép dùng máy ảnh. Để chụp ảnh, vui lòng cấp quyền trong phần cài đặt của điện thoại.',
  galleryDenied:
    'Sảnh chưa được phép mở thư viện ảnh. Để chọn ảnh, vui lòng cấp quyền trong phần cài đặt của điện thoại.',
  failed: 'Có ảnh chưa thêm được. Vui lòng thử lại hoặc chọn ảnh khác.',
};
