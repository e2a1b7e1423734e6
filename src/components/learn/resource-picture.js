import { getPictureKey } from '@bendwell/domain/resources';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { MediaImage } from '@/components/media/media-image';
import { RADII, TONES, useColors } from '@/theme';

const ICON_SIZES = { banner: 64, compact: 40, featured: 64, thumbnail: 26 };

const FALLBACKS_BY_KIND = {
  education: { icon: 'book-open-page-variant', ...TONES.primary },
  studyResource: { icon: 'bullhorn', ...TONES.accent },
};

/** `size` is "thumbnail", "compact", "featured" or "banner". */
export function ResourcePicture({ resource, size }) {
  const colors = useColors();
  const { background, color, icon } = FALLBACKS_BY_KIND[resource.kind];

  return (
    <MediaImage
      fallback={<Icon color={color} name={icon} size={ICON_SIZES[size]} />}
      mediaKey={getPictureKey(resource)}
      style={[styles[size], { backgroundColor: colors[background] }]}
    />
  );
}

const styles = StyleSheet.create({
  banner: { aspectRatio: 16 / 9 },
  compact: { borderRadius: RADII.control, height: 88, width: 88 },
  featured: { aspectRatio: 1.9, borderRadius: RADII.control },
  thumbnail: { borderRadius: RADII.thumbnail, height: 50, width: 72 },
});
