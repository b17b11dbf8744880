import type {Brand} from '@sanh/common/brands/endpoints';
import {eq} from 'drizzle-orm';
import {editDirectory} from '../directory/editDirectory';
import {publishBrandStores} from '../directory/publish';
import {notify, type NotificationText} from '../inbox/notifications/notify';
import type {UserContext} from '../platform/context';
import {ApiError} from '../platform/errors';
import {brandChanged, requireRevision, type Revision} from './changeBrand';
import {brands} from './tables';

type Verdict =
  | {reviewStatus: 'approved'; approved: typeof brands.proposed}
  | {reviewStatus: 'rejected'; reviewNote: string};

function wordVerdict({name, reviewNote}: Brand): NotificationText {
  return reviewNote
    ? {
        vi: {title: `Thương hiệu ${name} bị từ chối`, body: reviewNote},
        en: {title: `${name} was rejected`, body: reviewNote},
      }
    : {
        vi: {
          title: `Thương hiệu ${name} đã được duyệt`,
          body: 'Thông tin mới đã có hiệu lực.',
        },
        en: {
          title: `${name} was approved`,
          body: 'Its new details are now in effect.',
        },
      };
}

function reviewBrand(
  ctx: UserContext,
  seen: Revision,
  verdict: Verdict,
): Promise<Brand> {
  return editDirectory(ctx, async tx => {
    const {id, tenantId, reviewStatus} = await requireRevision(tx, seen);
    if (reviewStatus !== 'pending') throw new ApiError('brand_changed');

    await tx.db.update(brands).set(verdict).where(eq(brands.id, id));
    if (verdict.reviewStatus === 'approved') await publishBrandStores(tx, id);
    const brand = await brandChanged(tx, id, verdict.reviewStatus);
    await notify(
      tx,
      {usersOfTenant: tenantId},
      {topic: 'brands', link: {type: 'brand', id}, text: wordVerdict(brand)},
    );
    return brand;
  });
}

export function approveBrand(ctx: UserContext, seen: Revision): Promise<Brand> {
  return reviewBrand(ctx, seen, {
    reviewStatus: 'approved',
    approved: brands.proposed,
  });
}

export function rejectBrand(
  ctx: UserContext,
  {note, ...seen}: Revision & {note: string},
): Promise<Brand> {
  return reviewBrand(ctx, seen, {reviewStatus: 'rejected', reviewNote: note});
}
