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
import { useServices } from '../../../hooks/useServices';
import { useFormatters, useLanguage } from '../../../i18n';
import { fieldChanged } from '../../../redux/draft/draft-slice';
import { useAppDispatch } from '../../../redux/hooks';
import { spacing, useTheme } from '../../../themes';
import {
  toCalendarDate,
  type CalendarDate,
  type CalendarDateRange,
} from '../../../utils/calendar-date';
import { useEffectiveDate, useEndDate } from './validation';

export function EffectiveDateField({ error }: { error: string | undefined }) {
  const { t } = useTranslation('newRequest');
  const dispatch = useAppDispatch();
  const { formatLongDate } = useFormatters();
  const { effectiveDate, range, isInRange } = useEffectiveDate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <SelectField
        label={t('date.label')}
        value={effectiveDate && formatLongDate(effectiveDate)}
        placeholder={t('date.placeholder')}
        icon={Calendar}
        error={error}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePickerModal
          title={t('date.label')}
          initialDate={isInRange ? effectiveDate : toCalendarDate(new Date())}
          range={range}
          onConfirm={date => dispatch(fieldChanged({ effectiveDate: date }))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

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
            onPress={() => dispatch(fieldChanged({ endDate: '' }))}
            style={styles.link}
          />
        </>
      )}
      {isPickerOpen && (
        <DatePickerModal
          title={t('date.end.label')}
          initialDate={endDate === '' || error ? range.earliest : endDate}
          range={range}
          onConfirm={date => dispatch(fieldChanged({ endDate: date }))}
          onClose={() => setIsPickerOpen(false)}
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
