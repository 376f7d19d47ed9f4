import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { BottomSheet, Button, SelectField } from '../../../components';
import { useServices } from '../../../hooks/useServices';
import { useFormatters, useLanguage } from '../../../i18n';
import { effectiveDateChanged } from '../../../redux/draft/draft-slice';
import { useAppDispatch } from '../../../redux/hooks';
import { useTheme } from '../../../themes';
import { toCalendarDate } from '../../../utils/calendar-date';
import { useEffectiveDate } from './useEffectiveDate';

export function EffectiveDateField({ error }: { error: string | undefined }) {
  const { t } = useTranslation('newRequest');
  const dispatch = useAppDispatch();
  const { DatePicker } = useServices();
  const { scheme, colors } = useTheme();
  const language = useLanguage();
  const { formatDate, formatLongDate } = useFormatters();
  const { effectiveDate, range, isInRange } = useEffectiveDate();
  // The day that the open picker shows; undefined while it is closed.
  const [pickerDate, setPickerDate] = useState<string>();
  const closePicker = () => setPickerDate(undefined);

  function confirmDate(date: string) {
    dispatch(effectiveDateChanged(date));
    closePicker();
  }

  function renderPicker(date: string) {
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
        onChange={isDialog ? confirmDate : setPickerDate}
        onClose={closePicker}
      />
    );
    return isDialog ? (
      picker
    ) : (
      <BottomSheet
        visible
        title={t('date.label')}
        onClose={closePicker}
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

  return (
    <>
      <SelectField
        label={t('date.label')}
        value={effectiveDate && formatLongDate(effectiveDate)}
        placeholder={t('date.placeholder')}
        icon={Calendar}
        error={error}
        onPress={() =>
          setPickerDate(isInRange ? effectiveDate : toCalendarDate(new Date()))
        }
      />
      {pickerDate !== undefined && renderPicker(pickerDate)}
    </>
  );
}
