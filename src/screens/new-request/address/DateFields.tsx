import Calendar from 'lucide-react-native/icons/calendar';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import {
  BottomSheet,
  Button,
  LinkButton,
  SelectField,
} from '../../../components';
import { useServices } from '../../../hooks';
import { useFormatters, useLanguage } from '../../../i18n';
import { fieldChanged } from '../../../redux/draft/draft-slice';
import { useAppDispatch } from '../../../redux/hooks';
import { spacing, useTheme } from '../../../themes';
import type {
  CalendarDate,
  CalendarDateRange,
} from '../../../utils/calendar-date';
import { useDraftDates } from './validation';

interface DateFieldsProps {
  /** Whether the user has tapped Next. */
  isValidated: boolean;
}

export function DateFields({ isValidated }: DateFieldsProps) {
  const { t } = useTranslation('newRequest');
  const dispatch = useAppDispatch();
  const { formatLongDate } = useFormatters();
  const dates = useDraftDates();
  const { effectiveDate, endDate } = dates;
  const [openField, setOpenField] = useState<'effectiveDate' | 'endDate'>();

  function openEndDatePicker() {
    Keyboard.dismiss();
    setOpenField('endDate');
  }

  return (
    <>
      <SelectField
        label={t('date.label')}
        value={effectiveDate.value && formatLongDate(effectiveDate.value)}
        placeholder={t('date.placeholder')}
        icon={Calendar}
        // A date that has fallen out of range is reported at once, and a missing one only after Next.
        error={
          isValidated || effectiveDate.value ? effectiveDate.error : undefined
        }
        onPress={() => setOpenField('effectiveDate')}
      />
      {endDate.value === '' ? (
        <LinkButton
          icon={CalendarPlus}
          label={t('date.end.add')}
          onPress={openEndDatePicker}
          style={styles.link}
        />
      ) : (
        <>
          <SelectField
            label={t('date.end.label')}
            value={formatLongDate(endDate.value)}
            icon={Calendar}
            hint={t('date.end.hint')}
            error={endDate.error}
            onPress={openEndDatePicker}
          />
          <LinkButton
            icon={X}
            label={t('date.end.remove')}
            onPress={() => dispatch(fieldChanged({ endDate: '' }))}
            style={styles.link}
          />
        </>
      )}
      {openField && (
        <DatePickerModal
          title={t(openField === 'endDate' ? 'date.end.label' : 'date.label')}
          initialDate={dates[openField].initialDate}
          range={dates[openField].range}
          onConfirm={date => dispatch(fieldChanged({ [openField]: date }))}
          onClose={() => setOpenField(undefined)}
        />
      )}
    </>
  );
}

interface DatePickerModalProps {
  title: string;
  initialDate: CalendarDate;
  range: CalendarDateRange;
  onConfirm: (date: CalendarDate) => void;
  onClose: () => void;
}

/** Open while it is mounted. */
function DatePickerModal({
  title,
  initialDate,
  range,
  onConfirm,
  onClose,
}: DatePickerModalProps) {
  const { t } = useTranslation('newRequest');
  const { DatePicker } = useServices();
  const { scheme, colors } = useTheme();
  const language = useLanguage();
  const { formatDate } = useFormatters();
  const [date, setDate] = useState(initialDate);

  function confirmDate(confirmedDate: CalendarDate) {
    onConfirm(confirmedDate);
    onClose();
  }

  // Android's picker is a dialog with its own buttons. Elsewhere it is a bare calendar.
  const isDialog = Platform.OS === 'android';
  const picker = (
    <DatePicker
      value={date}
      minimumDate={range.earliest}
      maximumDate={range.latest}
      locale={language}
      colorScheme={scheme}
      accentColor={colors.link}
      accessibilityLabel={t('date.calendar')}
      onChange={isDialog ? confirmDate : setDate}
      onClose={onClose}
    />
  );
  return isDialog ? (
    picker
  ) : (
    <BottomSheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t('date.confirm', { date: formatDate(date) })}
          onPress={() => confirmDate(date)}
        />
      }
    >
      {picker}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginTop: -spacing.sm },
});
