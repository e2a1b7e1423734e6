import moment from 'moment';
import { useState } from 'react';
import { Pressable, StyleSheet, Text, TextInput, useColorScheme, View } from 'react-native';

const MODES = {
  date: { displayFormat: 'dddd D MMMM YYYY', inputFormat: 'YYYY-MM-DD', stepSize: 1, stepUnit: 'day' },
  time: { displayFormat: 'h:mm a', inputFormat: 'HH:mm', stepSize: 15, stepUnit: 'minute' },
};

const LIGHT_COLORS = { border: '#7787A6', primary: '#1A54C4', text: '#12213F', tint: '#E3ECFB' };
const DARK_COLORS = { border: '#7F90B2', primary: '#8FB6FF', text: '#F1F5FC', tint: '#1D3260' };

/** To drive it, fill the field labelled "Picker value" with YYYY-MM-DD or HH:mm, then press the dialog's Done. */
export function FakeDateTimePicker({ maximumDate, minimumDate, mode, onConfirm, renderDialog, value }) {
  const { displayFormat, inputFormat, stepSize, stepUnit } = MODES[mode];
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  const [text, setText] = useState(moment(value).format(inputFormat));
  const pendingValue = clampDate(parseText(text, mode, value), minimumDate, maximumDate);

  function stepValue(direction) {
    const nextValue = moment(pendingValue).add(direction * stepSize, stepUnit);

    setText(moment(clampDate(nextValue, minimumDate, maximumDate)).format(inputFormat));
  }

  const picker = (
    <View style={styles.picker}>
      <View style={styles.row}>
        <StepButton colors={colors} label="Earlier" symbol="−" onPress={() => stepValue(-1)} />
        <TextInput
          accessibilityLabel="Picker value"
          placeholder={inputFormat}
          style={[styles.input, { borderColor: colors.border, color: colors.text }]}
          value={text}
          onChangeText={setText}
        />
        <StepButton colors={colors} label="Later" symbol="+" onPress={() => stepValue(1)} />
      </View>
      <Text style={[styles.summary, { color: colors.text }]}>{moment(pendingValue).format(displayFormat)}</Text>
    </View>
  );

  return renderDialog({ onDone: () => onConfirm(pendingValue), picker });
}

function StepButton({ colors, label, onPress, symbol }) {
  return (
    <Pressable
      accessibilityLabel={label}
      accessibilityRole="button"
      style={({ pressed }) => [styles.stepButton, { backgroundColor: colors.tint }, pressed && styles.pressed]}
      onPress={onPress}
    >
      <Text style={[styles.symbol, { color: colors.primary }]}>{symbol}</Text>
    </Pressable>
  );
}

/** Like the system pickers, changes only the date or only the time of `value`. Invalid text leaves it unchanged. */
function parseText(text, mode, value) {
  const parsed = moment(text.trim(), MODES[mode].inputFormat, true);

  if (!parsed.isValid()) {
    return value;
  }

  const { date, hours, minutes, months, years } = parsed.toObject();

  return moment(value).set(mode === 'date' ? { date, months, years } : { hours, minutes });
}

const clampDate = (date, minimumDate, maximumDate) =>
  new Date(Math.min(Math.max(date, minimumDate ?? -Infinity), maximumDate ?? Infinity));

const styles = StyleSheet.create({
  input: {
    borderRadius: 14,
    borderWidth: 1.5,
    flex: 1,
    fontSize: 19,
    minHeight: 56,
    minWidth: 0,
    textAlign: 'center',
  },
  picker: { alignSelf: 'stretch', gap: 12, paddingVertical: 8 },
  pressed: { opacity: 0.6 },
  row: { alignItems: 'center', flexDirection: 'row', gap: 8 },
  stepButton: { alignItems: 'center', borderRadius: 14, justifyContent: 'center', minHeight: 56, width: 48 },
  summary: { fontSize: 17, textAlign: 'center' },
  symbol: { fontSize: 26 },
});
