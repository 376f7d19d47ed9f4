import Calendar from 'lucide-react-native/icons/calendar';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { LinkButton, SelectField } from '../../../components';
import { useFormatters } from '../../../i18n';
import { endDateChanged } from '../../../redux/draft/draft-slice';
import { useAppDispatch } from '../../../redux/hooks';
import { spacing } from '../../../themes';
import { DatePickerModal } from './DatePickerModal';
import { useEndDate } from './useEndDate';

/** A link until there is an end date, since most moves are permanent. */
export function EndDateField() {
  const { t } = useTranslation('newRequest');
  const dispatch = useAppDispatch();
  const { formatLongDate } = useFormatters();
  const { endDate, range, error } = useEndDate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <>
      {endDate === '' ? (
        <LinkButton
          icon={CalendarPlus}
          label={t('date.end.add')}
          onPress={openPicker}
          style={styles.link}
        />
      ) : (
        <>
          <SelectField
            label={t('date.end.label')}
            value={formatLongDate(endDate)}
            icon={Calendar}
            hint={t('date.end.hint')}
            error={error}
            onPress={openPicker}
          />
          <LinkButton
            icon={X}
            label={t('date.end.remove')}
            onPress={() => dispatch(endDateChanged(''))}
            style={styles.link}
          />
        </>
      )}
      {isPickerOpen && (
        <DatePickerModal
          title={t('date.end.label')}
          initialDate={endDate === '' || error ? range.earliest : endDate}
          range={range}
          onConfirm={date => dispatch(endDateChanged(date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginTop: -spacing.sm },
});
