export const fees = {
  errors: {},
};
