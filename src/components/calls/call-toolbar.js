import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useServices } from '@/services/services-context';
import { RADII, SPACING, useColors } from '@/theme';
import { useErrorToast } from '@/toast/toast-provider';

const BUTTON_VARIANTS = {
  active: { background: 'onHeader', color: 'callBackground' },
  end: { background: 'callEnd', color: 'onHeader' },
  normal: { background: 'callControl', color: 'onHeader' },
};

export function CallToolbar({ callState: { isMuted, localStream }, onHangUp }) {
  const { t } = useTranslation('calls');
  const { callService } = useServices();
  const { run: flipCamera } = useAsyncAction(callService.flipCamera, { onError: useErrorToast() });

  return (
    <Row align="flex-start" style={styles.toolbar}>
      <CallActionButton
        disabled={!localStream}
        icon={isMuted ? 'microphone-off' : 'microphone'}
        label={t(isMuted ? 'call.unmute' : 'call.mute')}
        variant={isMuted ? 'active' : 'normal'}
        onPress={() => callService.mute(!isMuted)}
      />
      <CallActionButton
        disabled={!localStream}
        icon="camera-flip-outline"
        label={t('call.flipCamera')}
        onPress={flipCamera}
      />
      <CallActionButton icon="phone-hangup" label={t('call.hangUp')} variant="end" onPress={onHangUp} />
    </Row>
  );
}

function CallActionButton({ disabled, icon, label, variant = 'normal', onPress }) {
  const colors = useColors();
  const { background, color } = BUTTON_VARIANTS[variant];

  return (
    <Touchable aria-label={label} disabled={disabled} style={styles.button} onPress={() => onPress()}>
      <Column align="center" justify="center" style={[styles.circle, { backgroundColor: colors[background] }]}>
        <Icon color={color} name={icon} size={30} />
      </Column>
      <Text align="center" color="onHeader" maxFontSizeMultiplier={1.3} variant="bodyStrong">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', flex: 1, gap: 6 },
  circle: { borderRadius: RADII.pill, height: 68, width: 68 },
  toolbar: { paddingBottom: SPACING.xs, paddingHorizontal: SPACING.xs, paddingTop: SPACING.lg },
});
