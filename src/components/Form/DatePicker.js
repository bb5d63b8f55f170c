import {useServices} from '~context/ServicesContext';
import {MAX_DATE, MIN_DATE, toCalendarDate, toLocalNoon} from '~domain/dates';
import {useToday} from '~hooks/useToday';

/**
 * The system's date picker for calendar dates, open while it is mounted. It starts on `date`, or on
 * today if `date` is null. With `isClearable`, it has a Clear button that calls `onChange(null)`.
 */
export function DatePicker({
  title,
  date,
  isClearable = false,
  minDate = MIN_DATE,
  maxDate = MAX_DATE,
  onChange,
  onClose,
}) {
  const {SystemDateTimePicker} = useServices();
  const today = useToday();

  function submitDate(selectedDate) {
    onClose();
    onChange(selectedDate);
  }

  return (
    <SystemDateTimePicker
      mode="date"
      title={title}
      value={toLocalNoon(date ?? today)}
      minimumDate={toLocalNoon(minDate)}
      maximumDate={toLocalNoon(maxDate)}
      onConfirm={value => submitDate(toCalendarDate(value))}
      onClear={isClearable ? () => submitDate(null) : undefined}
      onCancel={onClose}
    />
  );
}
