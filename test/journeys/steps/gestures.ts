export const press = (page, name, role = 'button') =>
  page.getByRole(role, {name, exact: true}).click();

/** Leaves out the screens beneath the open one. */
export const shown = (page, text) =>
  page.getByText(text, {exact: true}).filter({visible: true});

/** `values` are by label. */
export async function fill(page, values) {
  for (const [name, value] of Object.entries(values)) {
    await page.getByRole('textbox', {name, exact: true}).fill(value);
  }
}

export async function pick(page, label, name) {
  await press(page, label);
  await page.getByRole('dialog').getByRole('radio', {name}).click();
}

export async function pickSeveral(page, label, names) {
  await press(page, label);
  for (const name of names) await page.getByRole('checkbox', {name}).check();
  await press(page, 'Done');
}

/** A reload aborts the writes under way, so it waits behind them with a read. */
export async function restart(page) {
  await page.evaluate(
    () =>
      new Promise(resolve => {
        globalThis.indexedDB.open('sanh').onsuccess = ({target}) => {
          target.result
            .transaction('storage')
            .objectStore('storage')
            .count().onsuccess = () => resolve();
        };
      }),
  );
  await page.reload();
}

/** From any screen: restarts the app, and presses one of Home's buttons. */
export async function openFromHome(page, name) {
  await restart(page);
  await press(page, name);
}

export function agree(page, name) {
  return press(page.getByRole('alertdialog'), name);
}
