import { StyleSheet, View } from 'react-native';

import { AttachmentPicture } from '@/components/messages/attachment-picture';
import { VoicePlayer } from '@/components/messages/voice-player';
import { Text } from '@/components/text';
import { RADII, useColors } from '@/theme';

const TAIL_RADIUS = 6;
const PICTURE_INSET = 2;

const VARIANTS = {
  failed: { background: 'dangerTint', border: 'danger', color: 'text' },
  own: { background: 'primary', border: 'primary', color: 'onPrimary' },
  received: { background: 'surface', border: 'surface', color: 'text' },
};

/** `variant` is "received", "own" or "failed". A failed bubble is inside the retry button, so it holds no control. */
export function MessageContent({ message, variant }) {
  const colors = useColors();
  const { background, border, color } = VARIANTS[variant];
  const { body, kind } = message;
  const isInteractive = variant !== 'failed';

  return (
    <View
      style={[
        styles.bubble,
        variant === 'received' ? styles.leftTail : styles.rightTail,
        kind !== 'text' && styles.withAttachment,
        { backgroundColor: colors[background], borderColor: colors[border] },
      ]}
    >
      {kind === 'voice' ? (
        <VoicePlayer attachment={message} isInteractive={isInteractive} isOnPrimary={variant === 'own'} />
      ) : null}
      {kind === 'photo' || kind === 'video' ? (
        <AttachmentPicture attachment={message} isInteractive={isInteractive} style={styles.picture} />
      ) : null}
      {body ? (
        <Text color={color} selectable={isInteractive} style={styles.body}>
          {body}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { maxWidth: 294, paddingHorizontal: 13, paddingVertical: 9 },
  bubble: { borderRadius: RADII.card, borderWidth: 1, flexShrink: 1, maxWidth: '100%' },
  leftTail: { borderTopLeftRadius: TAIL_RADIUS },
  picture: { borderRadius: RADII.card - PICTURE_INSET - 1, height: 156, margin: PICTURE_INSET },
  rightTail: { borderBottomRightRadius: TAIL_RADIUS },
  withAttachment: { width: 256 },
});
