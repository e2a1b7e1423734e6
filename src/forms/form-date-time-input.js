import { DATE_FORMAT } from '@bendwell/domain/time';
import moment from 'moment';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { PickerBox } from '@/components/input-box';
import { FormField } from '@/forms/form-field';
import { useServices } from '@/services/services-context';
import { formatDate } from '@/utils/format-dates';

const MODES = {
  date: { displayFormatName: 'full', icon: 'calendar-blank-outline', valueFormat: DATE_FORMAT },
  time: { displayFormatName: 'time', icon: 'clock-outline', valueFormat: 'HH:mm' },
};

/** The field's value is null, "YYYY-MM-DD" in mode "date", or "HH:mm" in mode "time". The bounds are dates. */
export function FormDateTimeInput({ control, formatName, hint, label, maximumDate, minimumDate, mode = 'date', name }) {
  const { t } = useTranslation();
  const { clock, DateTimePicker } = useServices();
  const { field, fieldState } = useController({ control, name });
  const [initialPickerValue, setInitialPickerValue] = useState(null);
  const { displayFormatName, icon, valueFormat } = MODES[mode];
  const selectedValue = field.value ? moment(field.value, valueFormat).toDate() : null;

  const closePicker = () => setInitialPickerValue(null);

  function openPicker() {
    Keyboard.dismiss();
    setInitialPickerValue(selectedValue ?? new Date(clock.getTime()));
  }

  function handleConfirm(value) {
    closePicker();
    field.onChange(moment(value).format(valueFormat));
  }

  const renderDialog = ({ picker, onDone }) => (
    <Dialog title={label} onDismiss={closePicker}>
      {picker}
      <Button title={t('actions.done')} onPress={onDone} />
      <Button size="small" title={t('actions.cancel')} variant="clear" onPress={closePicker} />
    </Dialog>
  );

  return (
    <FormField errorMessage={fieldState.error?.message} hint={hint} label={label}>
      <PickerBox
        hasError={fieldState.invalid}
        icon={icon}
        label={label}
        placeholder={t(`forms.choose.${mode}`)}
        text={selectedValue ? formatDate(selectedValue, formatName ?? displayFormatName) : null}
        onPress={openPicker}
      />
      {initialPickerValue ? (
        <DateTimePicker
          maximumDate={maximumDate ? moment(maximumDate).endOf('day').toDate() : undefined}
          minimumDate={minimumDate ? moment(minimumDate).toDate() : undefined}
          mode={mode}
          renderDialog={renderDialog}
          value={initialPickerValue}
          onCancel={closePicker}
          onConfirm={handleConfirm}
        />
      ) : null}
    </FormField>
  );
}
