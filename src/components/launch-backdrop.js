import { Column } from '@/components/layout';
import { useColors } from '@/theme';

/** Continues the native launch screen's colour until the first screen can render. */
export function LaunchBackdrop() {
  const colors = useColors();

  return <Column flex={1} style={{ backgroundColor: colors.header }} />;
}
