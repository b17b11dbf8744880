import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import type {Notice, noticeEndpoints} from '@sanh/common/inbox/endpoints';
import {requireOwnCenter} from '../../directory/centers/requireOwnCenter';
import {audit} from '../../platform/audit';
import type {UserContext} from '../../platform/context';
import {transact} from '../../platform/database/transaction';
import {fieldError, found} from '../../platform/errors';
import {announceToAudience} from './audience';
import {getNotice, markNoticeRead} from './readNotices';
import {notices} from './tables';

export function publishNotice(
  ctx: UserContext,
  {audience, ...content}: CheckedInputOf<typeof noticeEndpoints.publish>,
): Promise<Notice> {
  return transact(ctx, async tx => {
    if (audience.centerIds.length === 0 && tx.viewer.role !== 'executive') {
      throw fieldError('audience.centerIds', 'required');
    }
    for (const centerId of audience.centerIds) {
      await requireOwnCenter(tx, centerId);
    }

    const {id} = found(
      await tx.db
        .insert(notices)
        .values({
          ...content,
          ...audience,
          authorId: tx.viewer.id,
          publishedAt: tx.clock.now(),
        })
        .returning({id: notices.id}),
    );
    await markNoticeRead(tx, {id});
    await audit(tx, 'notice.published', id);
    await announceToAudience(tx, 'notices', audience);
    return getNotice(tx, {id});
  });
}
