import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { CircularProgress } from '@/components/circular-progress';
import { Icon } from '@/components/icon';
import { ErrorNotice } from '@/components/notice';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import {
  downloadRemoved,
  downloadsRequested,
  selectDownloadError,
  selectDownloadProgress,
  selectDownloadStatus,
} from '@/store/downloads-slice';
import { MIN_TARGET_SIZE } from '@/theme';

const REQUEST_ICONS = { failed: 'refresh', none: 'tray-arrow-down' };

/** Shows a video's download status, and starts, cancels or retries it. `name` is the exercise's name. */
export function DownloadControl({ name, videoKey }) {
  const { t } = useTranslation('exercises');
  const dispatch = useDispatch();
  const status = useSelector((state) => selectDownloadStatus(state, videoKey));
  const progress = useSelector((state) => selectDownloadProgress(state, videoKey));
  const label = t(`downloads.status.${status}`, { percent: Math.round(100 * progress) });

  if (!videoKey) {
    return null;
  }

  if (status === 'complete') {
    return (
      <View style={styles.control}>
        <Icon color="success" name="cellphone-check" size={18} />
        <Text color="success" variant="detail">
          {label}
        </Text>
      </View>
    );
  }

  if (status in REQUEST_ICONS) {
    return (
      <Touchable
        aria-label={`${label}: ${name}`}
        style={styles.control}
        onPress={() => dispatch(downloadsRequested([videoKey]))}
      >
        <Icon name={REQUEST_ICONS[status]} size={22} />
        <Text color="primary" variant="bodyStrong">
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Touchable
      aria-label={t('downloads.cancel', { name, status: label })}
      style={styles.control}
      onPress={() => dispatch(downloadRemoved(videoKey))}
    >
      <CircularProgress color="primary" progress={progress} size={18} strokeWidth={3} trackColor="track" />
      <Text color="primary" style={styles.percent} variant="detail">
        {label}
      </Text>
      <Icon color="textSecondary" name="close-circle" size={20} />
    </Touchable>
  );
}

export function DownloadFailureNotice({ videoKey }) {
  const { t } = useTranslation('exercises');
  const error = useSelector((state) => selectDownloadError(state, videoKey));

  return <ErrorNotice error={error} title={t('downloads.failedTitle')} />;
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', flexDirection: 'row', gap: 6, maxWidth: '100%', minHeight: MIN_TARGET_SIZE },
  percent: { fontVariant: ['tabular-nums'] },
});
