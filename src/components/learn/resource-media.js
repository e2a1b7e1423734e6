import { isVideoKey } from '@bendwell/domain/library';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ResourcePicture } from '@/components/learn/resource-picture';
import { VideoPlayer } from '@/components/media/video-player';
import { Touchable } from '@/components/touchable';
import { ROUTES } from '@/navigation/routes';

/** The video or picture at the top of an article. The picture is cropped, so a press opens all of it. */
export function ResourceMedia({ resource }) {
  const { t } = useTranslation('learn');
  const navigation = useNavigation();
  const { mediaKey, posterKey } = resource;

  if (isVideoKey(mediaKey)) {
    return <VideoPlayer mediaKey={mediaKey} posterKey={posterKey} shouldAutoplay={false} />;
  }

  return (
    <Touchable
      aria-label={t('enlargePicture')}
      onPress={() => navigation.navigate(ROUTES.mediaViewer, { kind: 'photo', mediaKey })}
    >
      <ResourcePicture resource={resource} size="banner" />
    </Touchable>
  );
}
