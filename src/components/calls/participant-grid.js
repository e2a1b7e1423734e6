import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ParticipantTile, PendingTile } from '@/components/calls/participant-tile';
import { Column, Row } from '@/components/layout';
import { makeStyles, RADII, SPACING } from '@/theme';
import { getMember } from '@/utils/format-consultation';
import { getFirstName } from '@/utils/names';

/** The others fill the screen under a small self view. With four people, everyone has a quarter. */
export function ParticipantGrid({ callState, counterpartId, patient }) {
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const { isFrontCamera, isMuted, localStream, participants, status } = callState;
  const selfProps = { isMirrored: isFrontCamera, isMuted, name: t('call.you'), stream: localStream };

  const tiles = participants.map((participant) => (
    <RemoteTile
      key={participant.userId}
      displayName={getMember(patient, participant.userId).displayName}
      isOnlyTile={participants.length === 1}
      participant={participant}
    />
  ));

  if (tiles.length > 2) {
    return (
      <Column flex={1} gap="xxs">
        <Row align="stretch" flex={1} gap="xxs">
          {tiles.slice(0, 2)}
        </Row>
        <Row align="stretch" flex={1} gap="xxs">
          {tiles.slice(2)}
          <ParticipantTile {...selfProps} />
        </Row>
      </Column>
    );
  }

  return (
    <Column flex={1} gap="xxs">
      {tiles.length > 0 ? (
        tiles
      ) : (
        <EmptyTile displayName={getMember(patient, counterpartId).displayName} isWaiting={status === 'waiting'} />
      )}
      {localStream ? (
        <View style={styles.selfView}>
          <ParticipantTile {...selfProps} isOverlay />
        </View>
      ) : null}
    </Column>
  );
}

function RemoteTile({ displayName, isOnlyTile, participant: { isMuted, status, stream } }) {
  const { t } = useTranslation('calls');

  if (status === 'connected' && stream) {
    return <ParticipantTile isMuted={isMuted} name={getFirstName(displayName)} stream={stream} />;
  }

  return (
    <PendingTile
      displayName={displayName}
      message={isOnlyTile ? t(`call.${status}Message`) : null}
      title={t(`call.statuses.${status}`)}
    />
  );
}

function EmptyTile({ displayName, isWaiting }) {
  const { t } = useTranslation('calls');

  return (
    <PendingTile
      displayName={displayName}
      message={t(isWaiting ? 'call.waitingMessage' : 'call.connectingMessage')}
      title={isWaiting ? t('call.waitingTitle', { name: getFirstName(displayName) }) : t('call.statuses.connecting')}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  selfView: {
    aspectRatio: 3 / 4,
    backgroundColor: colors.onHeader,
    borderRadius: RADII.card,
    padding: 3,
    position: 'absolute',
    right: SPACING.sm,
    top: SPACING.sm,
    width: '26%',
  },
}));
