import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { OngoingCall } from '@/components/calls/ongoing-call';
import { PermissionNotice } from '@/components/permission-notice';
import { Screen, ScreenScrollView } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { describeError } from '@/errors/describe-error';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useCall } from '@/hooks/use-call';
import { useOpenConsultation } from '@/hooks/use-open-consultation';

export function CallScreen({ navigation, route }) {
  const { t } = useTranslation('calls');
  const openConsultation = useOpenConsultation(route.params.consultationId);
  // The provider who ends the call does not wait for the listener to report it.
  const [hasEnded, setHasEnded] = useState(false);

  if (openConsultation && !hasEnded) {
    return (
      <OpenCall
        call={openConsultation.consultation}
        patient={openConsultation.patient}
        onEnd={() => setHasEnded(true)}
      />
    );
  }

  return (
    <CallMessage icon="check-bold" illustration="seated" message={t('call.endedMessage')} title={t('call.endedTitle')}>
      <Button title={t('actions.done')} onPress={navigation.goBack} />
    </CallMessage>
  );
}

function OpenCall({ call, patient, onEnd }) {
  const { t } = useTranslation('calls');
  const navigation = useNavigation();
  const { callState, deniedPermissionName, isInterrupted, isOnline, joinCall, phase } = useCall(call.roomName);

  if (phase !== 'left' && callState.status !== 'failed') {
    return (
      <OngoingCall
        call={call}
        callState={callState}
        isOnline={isOnline}
        patient={patient}
        onEnd={onEnd}
        onLeave={navigation.goBack}
      />
    );
  }

  if (!isOnline) {
    return <CallMessage icon="cloud-off-outline" message={t('call.offlineMessage')} title={t('offline.title')} />;
  }

  if (deniedPermissionName) {
    return (
      <CallMessage icon="video-off-outline" message={t('call.permissionMessage')} title={t('call.permissionTitle')}>
        <PermissionNotice message={t(`call.permissionDenied.${deniedPermissionName}`)} />
      </CallMessage>
    );
  }

  if (callState.status === 'failed') {
    return (
      <CallMessage icon="video-off-outline" message={describeError(callState.error)} title={t('call.statuses.failed')}>
        <Button icon="refresh" title={t('call.retry')} onPress={joinCall} />
      </CallMessage>
    );
  }

  const context = isInterrupted ? 'interrupted' : undefined;

  return (
    <CallMessage icon="video-outline" message={t('call.readyMessage', { context })} title={t('call.readyTitle')}>
      <Button icon="video" title={t('join', { context })} onPress={joinCall} />
    </CallMessage>
  );
}

// Screen's own header would add the offline banner above the same message.
function CallMessage(props) {
  const { t } = useTranslation('calls');

  useAnnouncement(props.title);

  return (
    <Screen isScrollable={false}>
      <ScreenHeader leading="close" title={t('detail.title')} />
      <ScreenScrollView>
        <StatusPlaceholder {...props} />
      </ScreenScrollView>
    </Screen>
  );
}
