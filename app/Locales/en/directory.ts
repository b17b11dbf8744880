export const directory = {
  plan: {
    label: 'Floor plan',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
  },
  hours: {
    unset: 'No hours yet',
    same: 'Same every day',
    byDay: 'Day by day',
    everyDay: 'Every day',
    open: 'Opens',
    close: 'Closes',
    closed: 'Closed',
    allDay: 'Open 24 hours',
    overnight: '{{open}} – {{close}} next day',
    monday: 'Monday',
    tuesday: 'Tuesday',
    wednesday: 'Wednesday',
    thursday: 'Thursday',
    friday: 'Friday',
    saturday: 'Saturday',
    sunday: 'Sunday',
  },
  errors: {
    center_in_use:
      'This center has leases, requests or other records, so it cannot be removed.',
    floor_in_use: 'Move or remove the stores on this floor first.',
    unit_in_use:
      'A store, lease or request uses this unit, so it cannot be removed.',
    category_in_use: 'Stores, brands or subcategories still use this category.',
    import_not_ready:
      'These files have not passed the check. Choose them again.',
  },
};
