import { Overlay } from '@rneui/themed';
import { ScrollView } from 'react-native';

import { IconTile } from '@/components/icon-tile';
import { Column } from '@/components/layout';
import { Text } from '@/components/text';
import { useAnnouncement } from '@/hooks/use-announcement';

/** A modal dialog, open while it is mounted. The backdrop and Android Back call onDismiss. */
export function Dialog({ children, icon, message, title, tone, onDismiss }) {
  useAnnouncement(title);

  return (
    <Overlay isVisible pressableProps={{ accessible: false, focusable: false }} onBackdropPress={onDismiss}>
      <ScrollView bounces={false}>
        <Column gap="sm" padding="lg" onAccessibilityEscape={onDismiss}>
          {icon ? <IconTile icon={icon} tone={tone} /> : null}
          <Text role="heading" variant="title2">
            {title}
          </Text>
          {message ? <Text color="textSecondary">{message}</Text> : null}
          <Column gap="xs">{children}</Column>
        </Column>
      </ScrollView>
    </Overlay>
  );
}
