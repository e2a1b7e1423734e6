import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress-bar';
import { ScreenHeader } from '@/components/screen-header';
import { muteToggled, selectIsMuted } from '@/store/guided-session-slice';
import { SPACING } from '@/theme';

export function GuidedHeader({ session: { planItems, queuedItems, skippedItems }, step }) {
  const { t } = useTranslation('exercises');
  const dispatch = useDispatch();
  const isMuted = useSelector(selectIsMuted);
  const [currentItem] = queuedItems;

  function getProgress(item) {
    if (item === currentItem) {
      return (step.setIndex + step.repIndex / item.reps) / item.sets;
    }

    return queuedItems.includes(item) || skippedItems.includes(item) ? 0 : 1;
  }

  return (
    <ScreenHeader
      actions={
        <IconButton
          icon={isMuted ? 'volume-off' : 'volume-high'}
          label={t(isMuted ? 'guided.unmute' : 'guided.mute')}
          tone="header"
          onPress={() => dispatch(muteToggled())}
        />
      }
      leading="close"
      subtitle={t('position', { number: planItems.indexOf(currentItem) + 1, total: planItems.length })}
      title={currentItem.name}
    >
      <Row gap="xxs" style={styles.segments}>
        {planItems.map((item) => (
          <ProgressBar
            key={item.id}
            color="onHeader"
            height={6}
            progress={getProgress(item)}
            style={styles.segment}
            trackColor="headerTrack"
          />
        ))}
      </Row>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1 },
  segments: { paddingBottom: SPACING.md, paddingHorizontal: SPACING.lg },
});
