import type {ReactElement} from 'react';
import type {ScreenProps} from '../../../Navigation/ScreenTable';
import {WithCenter} from '../parts/WithCenter';
import {CenterForm} from './CenterForm';

export function CenterEditorScreen({
  navigation,
  route,
}: ScreenProps<'CenterEditor'>): ReactElement {
  const {id} = route.params;
  return id ? (
    <WithCenter id={id}>
      {center => (
        <CenterForm center={center} onSaved={() => navigation.goBack()} />
      )}
    </WithCenter>
  ) : (
    <CenterForm
      onSaved={added => navigation.replace('ManageCenter', {id: added.id})}
    />
  );
}
