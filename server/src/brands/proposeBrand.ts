import type {Brand, BrandCopy} from '@sanh/common/brands/endpoints';
import {eq} from 'drizzle-orm';
import {centersOfTenant} from '../accounts/tenantCenters';
import {requireCategories} from '../directory/categories/requireCategories';
import {editDirectory} from '../directory/editDirectory';
import {notify} from '../inbox/notifications/notify';
import type {UserContext} from '../platform/context';
import type {Transaction} from '../platform/database/transaction';
import {found} from '../platform/errors';
import {attachFile} from '../platform/files/fileStore';
import {NO_CENTER, ownTenantId} from '../platform/scope';
import {brandChanged, requireRevision, type Revision} from './changeBrand';
import {brands} from './tables';

async function sendForReview(
  tx: Transaction<UserContext>,
  id: string,
): Promise<Brand> {
  const brand = await brandChanged(tx, id, 'proposed');
  const {name, logoUrl, tenantName} = brand;
  await requireCategories(tx, brand.categoryIds);
  if (logoUrl) {
    await attachFile(tx, logoUrl, 'photo', {ownerType: 'brand', ownerId: id});
  }

  const centerIds = await centersOfTenant(tx, brand.tenantId);
  const reviewers = (centerIds.length > 0 ? centerIds : [NO_CENTER]).map(
    staffOfCenter => ({staffOfCenter}),
  );
  await notify(tx, reviewers, {
    topic: 'brands',
    link: {type: 'brand', id},
    text: {
      vi: {
        title: `Thương hiệu chờ duyệt: ${name}`,
        body: `${tenantName} đã gửi thông tin để duyệt.`,
      },
      en: {
        title: `Brand to review: ${name}`,
        body: `${tenantName} sent it for review.`,
      },
    },
  });
  return brand;
}

export function createBrand(
  ctx: UserContext,
  proposed: BrandCopy,
): Promise<Brand> {
  return editDirectory(ctx, async tx => {
    const {id} = found(
      await tx.db
        .insert(brands)
        .values({
          tenantId: ownTenantId(tx.viewer),
          proposed,
          updatedAt: tx.clock.now(),
        })
        .returning(),
    );
    return sendForReview(tx, id);
  });
}

export function updateBrand(
  ctx: UserContext,
  {id, revision, ...proposed}: Revision & BrandCopy,
): Promise<Brand> {
  return editDirectory(ctx, async tx => {
    await requireRevision(tx, {id, revision});
    await tx.db
      .update(brands)
      .set({
        proposed,
        revision: revision + 1,
        reviewStatus: 'pending',
        reviewNote: null,
        updatedAt: tx.clock.now(),
      })
      .where(eq(brands.id, id));
    return sendForReview(tx, id);
  });
}
