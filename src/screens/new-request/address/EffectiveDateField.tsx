import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components';
import { useFormatters } from '../../../i18n';
import { effectiveDateChanged } from '../../../redux/draft/draft-slice';
import { useAppDispatch } from '../../../redux/hooks';
import { toCalendarDate } from '../../../utils/calendar-date';
import { DatePickerModal } from './DatePickerModal';
import { useEffectiveDate } from './useEffectiveDate';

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
          onConfirm={date => dispatch(effectiveDateChanged(date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
