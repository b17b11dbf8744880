import {MINUTE, type IsoDate} from '@sanh/common/rules/dates';
import {useState, type ReactElement} from 'react';
import {
  DatePickerModal,
  enGB,
  registerTranslation,
} from 'react-native-paper-dates';
import {useLanguage} from '../../Locales/useLanguage';
import {calendar} from '../../Locales/vi/calendar';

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

/** The calendar's days are Dates in the phone's own zone. */
function dayOf(local: Date): IsoDate {
  return new Date(local.getTime() - local.getTimezoneOffset() * MINUTE)
    .toISOString()
    .slice(0, 10);
}

export function CalendarModal({
  title,
  date,
  onPick,
  onClose,
}: Props): ReactElement {
  const [initial] = useState(() =>
    date ? new Date(`${date}T12:00:00`) : undefined,
  );

  function pick({date: picked}: {date?: Date}): void {
    if (picked) onPick(dayOf(picked));
    onClose();
  }

  return (
    <DatePickerModal
      visible
      mode="single"
      locale={locales[useLanguage()]}
      label={title}
      date={initial}
      startWeekOnMonday
      allowEditing={false}
      onChange={pick}
      onConfirm={pick}
      onDismiss={onClose}
    />
  );
}
