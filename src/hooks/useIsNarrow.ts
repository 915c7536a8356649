import {useWindowDimensions} from 'react-native';

const MAX_NARROW_WIDTH = 350;

/** True when little text fits on a line: on a small phone, or with large system text. */
export const useIsNarrow = (): boolean => {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale <= MAX_NARROW_WIDTH;
};
