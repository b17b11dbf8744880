export const brands = {
  errors: {},
};
