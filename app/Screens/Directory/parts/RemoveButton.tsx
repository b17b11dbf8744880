import type {ReactElement} from 'react';
import {ActionButton} from '../../../Components/controls/ActionButton';
import {useOnline} from '../../../Hooks/useOnline';
import {useRemoval, type Removal} from './useRemoval';

interface Props extends Removal {
  label: string;
  onRemoved?: () => void;
}

export function RemoveButton({
  label,
  onRemoved,
  ...removal
}: Props): ReactElement {
  const askAndRemove = useRemoval();
  return (
    <ActionButton
      compact
      variant="danger"
      icon="trash-can-outline"
      label={label}
      disabled={!useOnline()}
      onPress={async () => (await askAndRemove(removal)) && onRemoved?.()}
    />
  );
}
