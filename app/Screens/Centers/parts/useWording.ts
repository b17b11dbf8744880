import type {OpenState} from '@sanh/common/directory/hours';
import type {Floor, Store} from '@sanh/common/directory/models';
import {daysBetween} from '@sanh/common/rules/dates';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Tone} from '../../../Components/theme/palette';
import {useFormat} from '../../../Locales/useFormat';
import type {Guide} from '../../../Services/Directory/guide';

type Spot = Pick<Store, 'centerId' | 'floorId'>;

/** A coloured word and what follows it: "Open", "until 22:00". */
export interface Status {
  word: string;
  tone: Tone;
  detail?: string;
}

export interface Wording {
  category: (id?: string) => string | undefined;
  floor: (floor: Floor) => string;
  /** The floors of stores in one center: `Floor B1, L2`. */
  floorsOf: (spots: Spot[]) => string;
  chain: (locationCount: number, centerCount: number) => Status;
  distanceTo: (centerId: string) => string | undefined;
  /** Nothing when the hours are not known. */
  status: (state: OpenState) => Status | undefined;
}

/** `L2`, `B1` or `G`, as against a label that says what it is: `Tầng trệt`. */
const BARE_LABEL = /^[A-Z]{0,2}-?\d{0,3}[A-Z]?$/;

export function dotted(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function useWording(guide: Guide): Wording {
  const {t} = useTranslation();
  const format = useFormat();

  return useMemo(() => {
    function floorName({label}: Floor): string {
      return BARE_LABEL.test(label) ? t('search.floors.name', {label}) : label;
    }

    function opening({date, time}: {date: string; time: string}): string {
      const day = (['today', 'tomorrow'] as const)[
        daysBetween(guide.now.date, date)
      ];
      return t(`search.open.${day ?? 'later'}`, {
        time,
        date: format.date(date),
      });
    }

    return {
      floor: floorName,
      floorsOf: spots =>
        (guide.center(spots[0]?.centerId)?.floors ?? [])
          .filter(({id}) => spots.some(({floorId}) => floorId === id))
          .map((floor, at) => (at === 0 ? floorName(floor) : floor.label))
          .join(', '),
      chain: (count, total) => ({
        word: t('search.locations', {count}),
        tone: 'primary',
        detail: total > 1 ? t('search.inCenters', {total}) : undefined,
      }),
      category(id) {
        const category = guide.category(id);
        return category && format.pick(category, 'name');
      },
      distanceTo(centerId) {
        const km = guide.kilometresTo(guide.center(centerId));
        if (km === undefined) return undefined;
        const metres = Math.round(km * 100) * 10;
        return metres < 1000
          ? t('search.location.metres', {distance: metres})
          : t('search.location.kilometres', {
              distance: format.number(Number(km.toFixed(km < 10 ? 1 : 0))),
            });
      },
      status(state) {
        if (state.status === 'unknown') return undefined;
        if (state.status === 'closed') {
          const detail = state.opens ? opening(state.opens) : undefined;
          return {word: t('search.open.closed'), tone: 'danger', detail};
        }
        const detail = state.closesAt
          ? t('search.open.until', {time: state.closesAt})
          : t('search.open.allDay');
        return {word: t('search.open.open'), tone: 'success', detail};
      },
    };
  }, [guide, t, format]);
}
