import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Icon } from '@/components/icon';
import { MediaImage } from '@/components/media/media-image';
import { selectExercise } from '@/store/exercises-slice';
import { RADII } from '@/theme';

const ICON_SIZES = { banner: 64, compact: 44, featured: 64, thumbnail: 26 };

/** The exercise's poster. `size` is "thumbnail", "compact", "featured" or "banner". */
export function ExercisePicture({ exerciseId, size = 'thumbnail' }) {
  const posterKey = useSelector((state) => selectExercise(state, exerciseId)?.posterKey ?? null);

  return (
    <MediaImage
      fallback={<Icon name="seat-legroom-extra" size={ICON_SIZES[size]} />}
      mediaKey={posterKey}
      style={styles[size]}
    />
  );
}

const styles = StyleSheet.create({
  banner: { aspectRatio: 16 / 9 },
  compact: { borderRadius: RADII.control, height: 88, width: 136 },
  featured: { aspectRatio: 2, borderRadius: RADII.control },
  thumbnail: { borderRadius: RADII.thumbnail, height: 50, width: 72 },
});
