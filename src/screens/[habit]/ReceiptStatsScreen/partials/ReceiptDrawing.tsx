import {useWindowDimensions} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {useColors} from '@hooks/useColors';

const MAX_WIDTH = 140;
const WINDOW_WIDTH_RATIO = 0.3;
const PAPER_OUTLINE = `M26 22a8 8 0 0 1 8-8h56a8 8 0 0 1 8 8v104${'l-6-6-6 6'.repeat(6)}z`;
const TEXT_LINES = 'M38 31h30M38 43h22M76 43h10M38 54h28M76 54h10';
const QR_FINDERS = 'M47 70h10v10H47zM67 70h10v10H67zM47 90h10v10H47z';
const QR_MODULES =
  'M65 88h5v5h-5zM74 88h5v5h-5zM69.5 92.5h5v5h-5zM65 97h5v5h-5zM74 97h5v5h-5z';

export const ReceiptDrawing = () => {
  const width = Math.min(
    MAX_WIDTH,
    useWindowDimensions().width * WINDOW_WIDTH_RATIO,
  );
  const {accent, brand, brandHighlight, onBrand} = useColors();
  return (
    <Svg width={width} height={(width * 140) / 124} viewBox="0 0 124 140">
      <Circle cx={62} cy={70} r={62} fill={brandHighlight} />
      <Path d={PAPER_OUTLINE} fill={accent} transform="rotate(-12 62 90)" />
      <G transform="rotate(7 62 90)">
        <Path d={PAPER_OUTLINE} fill={onBrand} />
        <Path
          d={TEXT_LINES}
          stroke={brand}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Path
          d={QR_FINDERS}
          stroke={brand}
          strokeWidth={4}
          strokeLinejoin="round"
          fill="none"
        />
        <Path d={QR_MODULES} fill={brand} />
      </G>
    </Svg>
  );
};
