/** The error codes that belong to no one area. */
export const failures = {
  unreachable: 'Cannot reach the server. Check your connection and try again.',
  timeout: 'The server took too long to answer. Try again.',
  invalid_input: 'Some details are not valid. Check them and try again.',
  unauthenticated: 'Your session has ended. Sign in again.',
  forbidden: 'Your account is not allowed to do this.',
  not_found: 'This item no longer exists, or you do not have access to it.',
  too_large: 'This is too large to send.',
  rate_limited: 'Too many attempts. Wait a moment and try again.',
  internal: 'Something went wrong. Try again.',
  unavailable: 'The service is temporarily unavailable. Try again shortly.',
  file_too_large: 'The file is too large. The limit is {{detail}} MB.',
  image_too_large: 'The image is over 40 megapixels. Choose a smaller one.',
  not_an_image:
    'This file cannot be read as an image. Choose a JPEG, PNG or WebP.',
  not_a_pdf: 'This file is not a PDF.',
  pdf_protected:
    'The PDF is protected by a password. Upload a copy without one.',
  pdf_broken: 'The PDF is damaged. Export it again and upload the new copy.',
  file_unavailable: 'An attachment is no longer available. Attach it again.',
};
