import {useState, type ReactElement, type ReactNode} from 'react';
import {SearchBox} from '../../../Components/controls/SearchBox';
import {Loaded} from '../../../Components/feedback/Loaded';
import {NoMatches} from '../../../Components/feedback/NoMatches';
import {Page} from '../../../Components/layout/Page';
import {CardList} from '../../../Components/lists/CardList';
import {hasEveryWord} from '../../../Components/lists/hasEveryWord';
import {useDirectoryStatus} from '../../../Hooks/Directory/useDirectoryStatus';
import {useSavedDirectory} from '../../../Hooks/Directory/useSavedDirectory';

interface Props<Item> {
  items: readonly Item[];
  /** The text that a search looks in. */
  textOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactNode;
}

const MOST_WITHOUT_SEARCH = 5;

/** Records of the saved directory, under a search box once there are many. */
export function SearchableList<Item extends {id: string}>({
  items,
  textOf,
  renderItem,
  empty,
  header,
}: Props<Item>): ReactElement {
  const status = useDirectoryStatus();
  const saved = useSavedDirectory();
  const [typed, setTyped] = useState('');

  return (
    <Page scroll={false}>
      <CardList
        items={
          typed
            ? items.filter(item => hasEveryWord(textOf(item), typed))
            : items
        }
        keyOf={item => item.id}
        renderItem={renderItem}
        onRefresh={status.refetch}
        empty={
          <Loaded query={{...status, currentData: saved}}>
            {() => (typed ? <NoMatches /> : empty)}
          </Loaded>
        }
        header={
          <>
            {header}
            {(!!typed || items.length > MOST_WITHOUT_SEARCH) && (
              <SearchBox value={typed} onChange={setTyped} />
            )}
          </>
        }
      />
    </Page>
  );
}
