import type {ReactElement} from 'react';
import {Loaded} from '../../Components/feedback/Loaded';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {useLeaseQuery} from '../../Services/leaseService';
import {LeaseForm} from './Drafting/LeaseForm';

function SavedDraft({id}: {id: string}): ReactElement {
  const query = useLeaseQuery({id});
  return (
    <Loaded query={query}>
      {lease => (
        <LeaseForm lease={lease} fetchLatest={() => query.refetch().unwrap()} />
      )}
    </Loaded>
  );
}

export function LeaseEditorScreen({
  route,
}: ScreenProps<'LeaseEditor'>): ReactElement {
  const {id} = route.params;
  return id ? <SavedDraft id={id} /> : <LeaseForm />;
}
