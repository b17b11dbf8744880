import type {Floor} from '@sanh/common/directory/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ActionButton} from '../../../Components/controls/ActionButton';
import {FloorPlan} from '../../../Components/floorPlan/FloorPlan';
import type {Point} from '../../../Components/floorPlan/geometry';
import {pinsOf} from '../../../Components/floorPlan/pinsOf';
import {Row} from '../../../Components/layout/Row';
import {Sheet} from '../../../Components/layout/Sheet';
import {useCenterStores} from '../../../Hooks/Directory/useCenterStores';
import {usePlanImage} from '../../../Hooks/Directory/usePlanImage';

interface Props {
  floor: Floor;
  storeId?: string;
  label: string;
  spot: Point | null;
  onPlace: (spot: Point | null) => void;
  onClose: () => void;
}

export function PinSheet({
  floor,
  storeId = 'new',
  label,
  spot,
  onPlace,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {uri} = usePlanImage(floor.planImageUrl);
  const stores = useCenterStores(floor.centerId) ?? [];
  const neighbours = pinsOf(
    stores.filter(({id, floorId}) => floorId === floor.id && id !== storeId),
  );

  return (
    <Sheet
      visible
      tall
      scroll={false}
      title={t('directory.stores.tapToPlace')}
      onClose={onClose}
      footer={
        <Row>
          <ActionButton
            variant="secondary"
            label={t('directory.stores.removePin')}
            disabled={!spot}
            onPress={() => onPlace(null)}
            style={styles.half}
          />
          <ActionButton
            label={t('general.done')}
            onPress={onClose}
            style={styles.half}
          />
        </Row>
      }>
      <FloorPlan
        imageUri={uri}
        size={floor}
        pins={
          spot ? [...neighbours, {id: storeId, label, ...spot}] : neighbours
        }
        highlightedId={storeId}
        onPlace={onPlace}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  half: {flex: 1},
});
