import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

/**
 * Mounted only while open. Props: mode ("date" or "time"), value, minimumDate, maximumDate, onConfirm(date),
 * onCancel, and renderDialog({ picker, onDone }), which draws the dialog that iOS does not supply.
 */
export function DateTimePicker(props) {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}

function AndroidPicker({ maximumDate, minimumDate, mode, value, onCancel, onConfirm }) {
  const handleConfirm = useEffectEvent((event, date) => onConfirm(date));
  const handleCancel = useEffectEvent(() => onCancel());
  const openDialog = useEffectEvent((handlers) =>
    DateTimePickerAndroid.open({ maximumDate, minimumDate, mode, value, ...handlers }),
  );

  useEffect(() => {
    openDialog({ onDismiss: handleCancel, onError: handleCancel, onValueChange: handleConfirm });

    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function IosPicker({ maximumDate, minimumDate, mode, renderDialog, value, onConfirm }) {
  // The wheel shows the nearest allowed date without sending an event.
  const [pendingValue, setPendingValue] = useState(() => clampDate(value, minimumDate, maximumDate));

  const picker = (
    <NativeDateTimePicker
      display="spinner"
      maximumDate={maximumDate}
      minimumDate={minimumDate}
      mode={mode}
      style={styles.wheel}
      value={pendingValue}
      onValueChange={(event, date) => setPendingValue(date)}
    />
  );

  return renderDialog({ picker, onDone: () => onConfirm(pendingValue) });
}

function clampDate(date, minimumDate, maximumDate) {
  return new Date(Math.min(Math.max(date, minimumDate ?? -Infinity), maximumDate ?? Infinity));
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
