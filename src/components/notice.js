import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { describeError } from '@/errors/describe-error';
import { useAnnouncement } from '@/hooks/use-announcement';
import { RADII, SPACING, TONES, useColors } from '@/theme';

/** `children` go under the message, for an action. */
export function Notice({ children, icon = 'information-outline', message, style, title, tone = 'accent', ...props }) {
  const colors = useColors();
  const { background, color } = TONES[tone];

  return (
    <Row align="flex-start" gap="sm" style={[styles.notice, { backgroundColor: colors[background] }, style]} {...props}>
      <Icon color={color} name={icon} />
      <Column flex={1} gap="xs">
        {title || message ? (
          <Column>
            {title ? (
              <Text color={color} variant="bodyBold">
                {title}
              </Text>
            ) : null}
            {message ? <Text>{message}</Text> : null}
          </Column>
        ) : null}
        {children}
      </Column>
    </Row>
  );
}

/** Shows and announces `error`, or nothing when it is null. */
export function ErrorNotice({ children, error, title }) {
  const message = error ? describeError(error) : null;

  useAnnouncement(message);

  return message ? (
    <Notice icon="alert-circle" message={message} role="alert" title={title} tone="danger">
      {children}
    </Notice>
  ) : null;
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADII.button, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
