import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Column, Row } from '@/components/layout';
import { DeleteMessageButton } from '@/components/messages/delete-message-button';
import { Text } from '@/components/text';
import { EMPTY_DRAFT, selectMessageDraft, updateMessageDraft } from '@/store/message-drafts';
import { makeStyles, RADII, SPACING } from '@/theme';

/** The draft at `address` in a thread that has become read-only. It can only be deleted. */
export function UnsentDraft({ address }) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const dispatch = useDispatch();
  const { attachment, text } = useSelector((state) => selectMessageDraft(state, address));

  if (!attachment && !text) {
    return null;
  }

  return (
    <Row gap="sm" style={styles.draft}>
      <Column accessible flex={1}>
        <Text variant="bodyStrong">{t('composer.unsentDraft')}</Text>
        <Text color="textSecondary" numberOfLines={3} variant="detail">
          {[attachment && t(`kinds.${attachment.kind}`), text].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <DeleteMessageButton onDelete={() => dispatch(updateMessageDraft(address, EMPTY_DRAFT))} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  draft: {
    backgroundColor: colors.background,
    borderRadius: RADII.button,
    padding: SPACING.sm,
    paddingLeft: SPACING.md,
  },
}));
