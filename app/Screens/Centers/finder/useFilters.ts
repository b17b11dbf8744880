import {useMemo, useState} from 'react';
import type {SearchFilter} from '../../../Search';
import type {Guide} from '../../../Services/Directory/guide';

/** What narrows a search within its center, or across all of them. */
interface Choices extends Pick<
  SearchFilter,
  'floorId' | 'categoryId' | 'isService'
> {
  openNow?: true;
}

type CenterChoice = (centerId?: string) => void;

export interface Filters extends Choices {
  centerId?: string;
  /** Whether anything but the center is chosen. */
  narrowed: boolean;
  forSearch: SearchFilter;
  choose: (changes: Choices) => void;
  clear: () => void;
  /** Absent while a center's own screen searches that center. */
  chooseCenter?: CenterChoice;
  /** Looks in another center, or in all, for this search only. */
  visit: CenterChoice;
  /** Present during a visit. */
  endVisit?: () => void;
}

/** A center, floor or category that has gone from the directory stops filtering. */
export function useFilters(
  guide: Guide,
  homeCenterId?: string,
  changeHome?: CenterChoice,
): Filters {
  const [choices, setChoices] = useState<Choices>({});
  const [visited, setVisited] = useState<{centerId?: string}>();

  return useMemo(() => {
    const center = guide.center(visited ? visited.centerId : homeCenterId);
    const valid = {
      ...choices,
      floorId: center?.floors.find(({id}) => id === choices.floorId)?.id,
      categoryId: guide.category(choices.categoryId)?.id,
    };
    const {openNow, ...known} = valid;
    const visit: CenterChoice = centerId => setVisited({centerId});
    return {
      ...valid,
      centerId: center?.id,
      narrowed: Object.values(valid).some(choice => choice !== undefined),
      forSearch: {
        ...known,
        centerId: center?.id,
        accepts:
          openNow && (store => guide.openStateOf(store).status === 'open'),
      },
      choose: changes => setChoices({...valid, ...changes}),
      clear: () => setChoices({}),
      chooseCenter: visited ? visit : changeHome,
      visit,
      endVisit: visited && (() => setVisited(undefined)),
    };
  }, [guide, homeCenterId, changeHome, choices, visited]);
}
