import {useState} from 'react';
import {Image, ScrollView, useWindowDimensions} from 'react-native';
import {Touchable} from '@components/atoms/Touchable';
import {strings} from '@constants/languages';

const text = strings.receipts.detail;
const TAP_ZOOM_SCALE = 2.5;

/** Fills the width and scrolls, as a long receipt needs. A tap zooms in and out. */
export const ZoomableImage = ({
  uri,
  aspectRatio,
}: {
  uri: string;
  aspectRatio: number;
}) => {
  const [isZoomed, setIsZoomed] = useState(false);
  const width = useWindowDimensions().width * (isZoomed ? TAP_ZOOM_SCALE : 1);
  return (
    <ScrollView>
      <ScrollView horizontal>
        <Touchable
          aria-label={isZoomed ? text.zoomOut : text.zoomIn}
          onPress={() => setIsZoomed(!isZoomed)}>
          <Image source={{uri}} style={{width, height: width / aspectRatio}} />
        </Touchable>
      </ScrollView>
    </ScrollView>
  );
};
