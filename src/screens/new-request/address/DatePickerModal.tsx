import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { BottomSheet, Button } from '../../../components';
import { useServices } from '../../../hooks/useServices';
import { useFormatters, useLanguage } from '../../../i18n';
import { useTheme } from '../../../themes';
import type {
  CalendarDate,
  CalendarDateRange,
} from '../../../utils/calendar-date';

interface DatePickerModalProps {
  title: string;
  initialDate: CalendarDate;
  range: CalendarDateRange;
  onConfirm: (date: CalendarDate) => void;
  onClose: () => void;
}

/** Open while it is mounted. */
export function DatePickerModal({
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
