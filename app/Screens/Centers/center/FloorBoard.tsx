import type {Center, Floor} from '@sanh/common/directory/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LinkRow} from '../../../Components/controls/LinkRow';
import {Typography} from '../../../Components/display/Typography';
import {Panel} from '../../../Components/layout/Panel';
import {useCenterStores} from '../../../Hooks/Directory/useCenterStores';
import {useAppNavigation} from '../../../Navigation/useAppNavigation';
import {commonestFirst} from '../../../Services/Directory/commonestFirst';
import type {Guide} from '../../../Services/Directory/guide';
import {categoryIcon} from '../parts/categoryIcon';
import {dotted, useWording} from '../parts/useWording';

interface Props {
  guide: Guide;
  center: Center;
}

/** Like the board beside a lift: the floors from the top, and what each is for. */
export function FloorBoard({guide, center}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const wording = useWording(guide);
  const stores = useCenterStores(center.id) ?? [];
  if (center.floors.length === 0) {
    return <Typography tone="muted">{t('search.floors.none')}</Typography>;
  }

  function row(floor: Floor): ReactElement {
    const [main, second] = commonestFirst(
      stores
        .filter(({floorId, isService}) => floorId === floor.id && !isService)
        .flatMap(({categoryIds}) => categoryIds)
        .map(id => guide.category(id)?.parentId ?? id),
    );
    return (
      <LinkRow
        key={floor.id}
        icon={main ? categoryIcon(guide, main) : 'floor-plan'}
        label={wording.floor(floor)}
        hint={dotted(wording.category(main), wording.category(second))}
        onPress={() =>
          navigation.navigate('FloorPlan', {
            centerId: center.id,
            floorId: floor.id,
          })
        }
      />
    );
  }

  return <Panel divided>{center.floors.map(row).reverse()}</Panel>;
}
