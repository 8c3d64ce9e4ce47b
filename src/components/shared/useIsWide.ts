import { useWindowDimensions } from 'react-native';

import { MAX_STANDARD_FONT_SCALE, sizes } from '../../theme/theme';

export function useIsWide(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width >= sizes.wide * Math.max(1, fontScale / MAX_STANDARD_FONT_SCALE);
}
