import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MIN_TARGET_SIZE, SPACING } from '@/theme';

export function TextLink({ icon, title, onPress, ...props }) {
  return (
    <Touchable aria-label={title} style={styles.link} onPress={() => onPress()} {...props}>
      {icon ? <Icon name={icon} size={22} /> : null}
      <Text color="primary" variant="bodyStrong">
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin gives a full-size target in the space of one line of text.
  link: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 6,
    marginVertical: -SPACING.sm,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    paddingVertical: SPACING.sm,
  },
});
