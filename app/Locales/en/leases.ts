export const leases = {
  errors: {},
};
