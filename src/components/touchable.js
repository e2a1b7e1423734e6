import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Touchable({ disabled, role = 'button', style, ...props }) {
  return (
    <Pressable
      disabled={disabled}
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
  pressed: { opacity: 0.7 },
});
