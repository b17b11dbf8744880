import type {
  Enrolment,
  FactorChoice,
} from '@sanh/common/accounts/enrolmentEndpoints';
import type {CodeMethod, User} from '@sanh/common/accounts/models';
import {audit} from '../../platform/audit';
import type {UserContext} from '../../platform/context';
import {changeCredentials} from '../credentials';
import {withCurrentPassword} from '../passwords/withPassword';
import {presentProfile} from '../profile';
import {offeredMethods} from './codes';
import {beginEnrolment, finishEnrolment} from './enrolment';

export function getOffer(ctx: UserContext): Promise<{methods: CodeMethod[]}> {
  return Promise.resolve({methods: offeredMethods(ctx)});
}

export function chooseNewFactor(
  ctx: UserContext,
  {currentPassword, ...choice}: FactorChoice & {currentPassword: string},
): Promise<Enrolment> {
  return withCurrentPassword(ctx, currentPassword, (tx, user) =>
    beginEnrolment(tx, user, choice),
  );
}

export function confirmNewFactor(
  ctx: UserContext,
  {code}: {code: string},
): Promise<User> {
  const {id: userId, signInId} = ctx.viewer;
  return finishEnrolment(ctx, {userId, code}, async (tx, factor) => {
    const user = await changeCredentials(tx, userId, factor, {
      keepSignInId: signInId,
    });
    await audit(tx, 'account.second_factor_changed', userId, {
      method: factor.codeMethod,
    });
    return presentProfile(tx, user);
  });
}
