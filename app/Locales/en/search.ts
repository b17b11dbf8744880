export const search = {
  center: 'Center',
  centers: 'Centers',
  categories: 'Categories',
};
