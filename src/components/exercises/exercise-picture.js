import { Icon } from '@/components/icon';
import { Column } from '@/components/layout';
import { makeStyles, RADII } from '@/theme';

const ICON_SIZES = { compact: 44, featured: 64, thumbnail: 26 };

/** `size` is "thumbnail", "compact" or "featured". */
export function ExercisePicture({ size = 'thumbnail' }) {
  const styles = useStyles();

  return (
    <Column align="center" justify="center" style={[styles.picture, styles[size]]}>
      <Icon name="seat-legroom-extra" size={ICON_SIZES[size]} />
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  compact: { height: 104, width: 104 },
  featured: { height: 168 },
  picture: { backgroundColor: colors.primaryTint, borderRadius: RADII.control, overflow: 'hidden' },
  thumbnail: { borderRadius: RADII.thumbnail, height: 50, width: 72 },
}));
