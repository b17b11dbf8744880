export const brands = {
  errors: {
    brand_changed: 'This brand has changed since you opened it. Read it again.',
    promotion_over: 'That end date has already passed.',
  },
};
