import {appLink, formatToken} from '@sanh/common/accounts/links';
import * as field from '@sanh/common/api/fields';
import {z} from 'zod';
import {inviteExecutive} from '../accounts/invitations/inviteExecutive';
import {OperatorError} from '../platform/errors';
import {openContext} from '../platform/openContext';
import {realWorld} from '../platform/realWorld';
import {runCommand} from './runCommand';

await runCommand(async () => {
  const given = z
    .tuple([field.email, field.name])
    .safeParse(process.argv.slice(2));
  if (!given.success) {
    throw new OperatorError('Usage: npm run executive -- EMAIL "FULL NAME"');
  }
  const [email, displayName] = given.data;

  const ctx = await openContext(realWorld(process.env));
  try {
    const token = await inviteExecutive(ctx, {email, displayName});
    console.log(
      [
        `${displayName} <${email}> is invited as an executive.`,
        `In the app, choose "I have an invitation" and enter ${formatToken(token)}`,
        `or open ${appLink('invitation', token)}`,
        'The same invitation is queued for the running server to mail.',
      ].join('\n'),
    );
  } finally {
    await ctx.pool.end();
  }
});
