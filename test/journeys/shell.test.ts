import {expect, journey, setSwitches} from '../support/journey';
import {addMall} from '../support/records';
import {restart} from './steps/gestures';

journey(
  'a stakeholder has three tabs, and stays signed in through an offline restart',
  async ({server, openPhone}) => {
    const {stakeholder} = await addMall(server);
    const page = await openPhone({as: stakeholder});
    await expect(page.getByRole('tab')).toHaveText([
      /Home/,
      /Centers/,
      /Inbox/,
    ]);

    await setSwitches(page, {offline: true});
    await restart(page);
    const banner = page.getByText(
      /^Offline – showing saved data from .*\d\d:\d\d$/,
    );
    await expect(banner).toBeVisible();

    await setSwitches(page, {offline: false});
    await expect(banner).toBeHidden();
  },
);
