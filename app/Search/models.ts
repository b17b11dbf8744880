import type {
  Category,
  Center,
  Floor,
  Store,
} from '@sanh/common/directory/models';

export interface Directory {
  centers: Center[];
  categories: Category[];
  stores: Store[];
}

/** What the index reads of a `Directory`. */
export interface IndexSource {
  centers: readonly {id: string; floors: readonly Pick<Floor, 'id'>[]}[];
  categories: readonly Category[];
  stores: readonly Pick<
    Store,
    'name' | 'floorId' | 'unitCode' | 'categoryIds' | 'isService' | 'hours'
  >[];
}

/** One store of a row. Its center, unit code and name identify the record. */
export interface StoreLocation {
  name: string;
  centerId: string;
  floorId: string;
  unitCode: string;
  categoryIds: string[];
  isService: boolean;
  /** False when the store keeps its center's hours. */
  hasOwnHours: boolean;
}

/**
 * A row is found when one of its locations meets every condition given. The
 * verdicts are kept with the object, so make a new one when they may change.
 */
export interface SearchFilter {
  readonly centerId?: string;
  readonly floorId?: string;
  /** Includes the categories below it. */
  readonly categoryId?: string;
  readonly isService?: boolean;
  /** For what the index does not know, such as "open now". Asked last. */
  readonly accepts?: (location: StoreLocation) => boolean;
}

/** A row of results: one distinct name, so a chain is one hit. */
export interface SearchHit {
  name: string;
  /** The name's number, valid only in the index that gave the hit. */
  row: number;
  /** The folded words, after any correction, that were found in the name. */
  words: readonly string[];
  /** The category whose name or keyword matched. */
  categoryId?: string;
  /** The unit code that matched. */
  unitCode?: string;
}

export interface Correction {
  /**
   * `keyboard` is a foreign word that a Telex keyboard put accents on, and
   * `shortened` is the query without its last words.
   */
  kind: 'typo' | 'telex' | 'vni' | 'keyboard' | 'shortened';
  /** What was searched for instead, ready to show: `trà sữa`. */
  text: string;
}

export interface SearchResult {
  hits: SearchHit[];
  /** Set when the first hit answers a corrected query. */
  correction?: Correction;
}

/** From `start` up to, but not including, `end`. */
export interface Span {
  start: number;
  end: number;
}
