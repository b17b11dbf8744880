export const nothing = () => ({});

export const reason = 'Theo thoả thuận của hai bên';

/** Names a record that another route of the table has just made. */
export function made(route, fields) {
  return async ({make}) => ({id: (await make(route)).id, ...fields});
}

/** Asks for a list, once that route has put something in it. */
export function listOf(route) {
  return ({make}) => make(route).then(nothing);
}
