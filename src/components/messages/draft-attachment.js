import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { AttachmentPicture } from '@/components/messages/attachment-picture';
import { VoicePlayer } from '@/components/messages/voice-player';
import { makeStyles, RADII, SPACING } from '@/theme';
import { formatDuration } from '@/utils/format-duration';

/** The photo, video or recording that will go with the next message. */
export function DraftAttachment({ attachment, onRemove }) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const { durationSec, kind } = attachment;

  return (
    <Row style={styles.container}>
      {kind === 'voice' ? (
        <Column flex={1}>
          <VoicePlayer attachment={attachment} />
        </Column>
      ) : (
        <Column flex={1} style={styles.pictureRow}>
          <ListRow
            leading={<AttachmentPicture attachment={attachment} isCompact style={styles.picture} />}
            subtitle={t('composer.ready')}
            title={
              kind === 'video' ? t('videoWithDuration', { duration: formatDuration(durationSec) }) : t('kinds.photo')
            }
          />
        </Column>
      )}
      <IconButton
        icon="trash-can-outline"
        label={t('composer.remove', { context: kind })}
        tone="neutral"
        onPress={onRemove}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  container: { backgroundColor: colors.background, borderRadius: RADII.card, paddingRight: SPACING.xs },
  picture: { borderRadius: RADII.control, height: 72, width: 96 },
  pictureRow: { paddingHorizontal: 10 },
}));
