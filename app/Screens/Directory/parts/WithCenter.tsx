import type {Center} from '@sanh/common/directory/models';
import type {ReactElement, ReactNode} from 'react';
import {Loaded} from '../../../Components/feedback/Loaded';
import {useCenter} from '../../../Hooks/Directory/useCenters';
import {useDirectoryStatus} from '../../../Hooks/Directory/useDirectoryStatus';

interface Props {
  id: string;
  children: (center: Center) => ReactNode;
}

export function WithCenter({id, children}: Props): ReactElement {
  const status = useDirectoryStatus();
  const query = {
    ...status,
    error: status.error ?? {code: 'not_found'},
    currentData: useCenter(id),
  };
  return <Loaded query={query}>{children}</Loaded>;
}
