export const directory = {
  errors: {},
};
