import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { FONTS, makeStyles, RADII, SPACING, TYPOGRAPHY, useColors } from '@/theme';

/** A bordered TextInput. `trailing` is a unit or a link inside the border. */
export function InputBox({ hasError = false, icon, inputStyle, style, trailing, onBlur, ...props }) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {icon ? <Icon color="textSecondary" name={icon} /> : null}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        style={[styles.input, props.multiline && styles.multiline, inputStyle]}
        onBlur={handleBlur}
        onFocus={() => setIsFocused(true)}
        {...props}
      />
      {trailing}
    </View>
  );
}

/** Looks like an InputBox, and opens a picker. */
export function PickerBox({ hasError = false, icon, label, placeholder, text, onPress }) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={`${label}: ${text ?? placeholder}`}
      style={[styles.box, hasError && styles.invalid]}
      onPress={onPress}
    >
      <Icon color="textSecondary" name={icon} />
      <Text color={text ? 'text' : 'textSecondary'} flex={1} style={styles.pickerText}>
        {text ?? placeholder}
      </Text>
      <Icon color="textSecondary" name="chevron-down" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.controlBorder,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    flexDirection: 'row',
    gap: 10,
    minHeight: 56,
    paddingHorizontal: 14,
  },
  focused: { borderColor: colors.primary, borderWidth: 2, paddingHorizontal: 13.5 },
  // A lineHeight misplaces the text of a single-line TextInput on iOS.
  input: {
    alignSelf: 'stretch',
    color: colors.text,
    flex: 1,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.xs,
  },
  invalid: { borderColor: colors.danger, borderWidth: 2, paddingHorizontal: 13.5 },
  multiline: { minHeight: 96, paddingVertical: 14, textAlignVertical: 'top' },
  pickerText: { paddingVertical: SPACING.xs },
}));
