import type {ReactElement} from 'react';
import {Loaded} from '../../Components/feedback/Loaded';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {useThreadQuery} from '../../Services/messageService';
import {DirectThread} from './DirectThread';
import {addressOf} from './threadRows';

function ThreadById({id}: {id: string}): ReactElement {
  const query = useThreadQuery({id});
  return (
    <Loaded query={query}>
      {thread => <DirectThread address={addressOf(thread)} />}
    </Loaded>
  );
}

export function ThreadScreen({
  route: {params},
}: ScreenProps<'Thread'>): ReactElement {
  return 'id' in params ? (
    <ThreadById id={params.id} />
  ) : (
    <DirectThread address={params.address} />
  );
}
