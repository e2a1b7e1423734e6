import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';

import { IDLE_CALL_STATE } from '@/call/call-state';
import { useAsyncAction } from '@/hooks/use-async-action';
import { usePermission } from '@/hooks/use-permission';
import { useServices } from '@/services/services-context';
import { selectIsOnline } from '@/store/connection-slice';
import { useErrorToast } from '@/toast/toast-provider';

/**
 * Holds the camera and microphone only while isJoined. In the background the system withdraws the camera.
 * iOS Control Centre reports "inactive", and Android's permission prompt reports "background" before isJoined.
 */
function useCallSession(roomName, isJoined, onBackground) {
  const { callService } = useServices();
  const [callState, setCallState] = useState(IDLE_CALL_STATE);
  const handleAppState = useEffectEvent((appState) => appState === 'background' && onBackground());

  useEffect(() => callService.subscribeToCallState(setCallState), [callService]);

  useEffect(() => {
    if (isJoined) {
      const subscription = AppState.addEventListener('change', (appState) => handleAppState(appState));

      callService.join(roomName);

      return () => {
        subscription.remove();
        callService.leave();
      };
    }
  }, [callService, isJoined, roomName]);

  return callState;
}

/**
 * Joins on mount, once both permissions are granted. `phase` is "preparing", "joined" or "left". After leaving, only
 * joinCall() switches the camera on again, so that nobody is shown unawares. isInterrupted is true when the background
 * ended the latest join.
 */
export function useCall(roomName) {
  const isOnline = useSelector(selectIsOnline);
  const isFocused = useIsFocused();
  const camera = usePermission('camera');
  const microphone = usePermission('microphone');
  const showError = useErrorToast();
  const [phase, setPhase] = useState(isOnline ? 'preparing' : 'left');
  const [isInterrupted, setIsInterrupted] = useState(false);
  const callState = useCallSession(roomName, phase === 'joined', interruptCall);

  function interruptCall() {
    setIsInterrupted(true);
    setPhase('left');
  }

  function joinCall() {
    setIsInterrupted(false);
    setPhase('preparing');
  }

  const { run: requestPermissions } = useAsyncAction(
    async () => setPhase((await camera.requestAccess()) && (await microphone.requestAccess()) ? 'joined' : 'left'),
    {
      onError(error) {
        showError(error);
        setPhase('left');
      },
    },
  );
  const prepareCall = useEffectEvent(requestPermissions);

  useEffect(() => {
    if (phase === 'preparing') {
      prepareCall();
    }
  }, [phase]);

  if (!isFocused && phase !== 'left') {
    setPhase('left');
  }

  return {
    callState,
    deniedPermissionName: [camera.isDenied && 'camera', microphone.isDenied && 'microphone'].find(Boolean),
    isInterrupted,
    isOnline,
    joinCall,
    phase,
  };
}
