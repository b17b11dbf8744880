import type {Store} from '@sanh/common/directory/models';
import type {ReactElement} from 'react';
import {GlyphBadge} from '../../../Components/display/GlyphBadge';
import {useOnline} from '../../../Hooks/useOnline';
import {useServices} from '../../../Hooks/useServices';
import type {Guide} from '../../../Services/Directory/guide';
import {BrandLogo} from '../../Brands/BrandLogo';
import {categoryIcon} from './categoryIcon';

interface Props {
  guide: Guide;
  store: Store;
  size: number;
}

/** Logos are not saved, so without the server the category's icon stands in. */
export function StoreLogo({guide, store, size}: Props): ReactElement {
  const online = useOnline();
  const {session} = useServices();
  return store.logoUrl && online && session ? (
    <BrandLogo url={store.logoUrl} size={size} />
  ) : (
    <GlyphBadge icon={categoryIcon(guide, store.categoryIds[0])} size={size} />
  );
}
