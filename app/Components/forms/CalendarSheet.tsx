import {MINUTE, type IsoDate} from '@sanh/common/rules/dates';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Calendar, enGB, registerTranslation} from 'react-native-paper-dates';
import {useLanguage} from '../../Locales/useLanguage';
import {calendar} from '../../Locales/vi/calendar';
import {Sheet} from '../layout/Sheet';
import {space} from '../theme/tokens';

interface Props {
  title: string;
  date?: IsoDate;
  onPick: (date: IsoDate) => void;
  onClose: () => void;
}

// British English puts the day first, as the rest of the app does.
const locales = {en: 'en-GB', vi: 'vi'};
registerTranslation(locales.en, enGB);
registerTranslation(locales.vi, calendar);

// From the library's 1800, the list of years is too long to open at this one.
const FIRST_YEAR = 2000;

/** The calendar's days are Dates in the phone's own zone. */
function dayOf(local: Date): IsoDate {
  return new Date(local.getTime() - local.getTimezoneOffset() * MINUTE)
    .toISOString()
    .slice(0, 10);
}

export function CalendarSheet({
  title,
  date,
  onPick,
  onClose,
}: Props): ReactElement {
  const locale = locales[useLanguage()];
  const [initial] = useState(() =>
    date ? new Date(`${date}T12:00:00`) : undefined,
  );

  function pick({date: picked}: {date?: Date}): void {
    if (picked) onPick(dayOf(picked));
    onClose();
  }

  return (
    <Sheet visible scroll={false} title={title} onClose={onClose}>
      <View style={styles.month}>
        <Calendar
          mode="single"
          locale={locale}
          date={initial}
          startYear={Math.min(FIRST_YEAR, initial?.getFullYear() ?? FIRST_YEAR)}
          startWeekOnMonday
          onChange={pick}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The calendar fills what it is given: this is a month of six weeks.
  month: {height: 436, flexShrink: 1, margin: space.xs},
});
