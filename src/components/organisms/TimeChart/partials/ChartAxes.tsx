import {Fragment, memo} from 'react';
import {G, Line, Text} from 'react-native-svg';
import {FONTS} from '@constants/theme/typography';
import {useColors} from '@hooks/useColors';
import {CHART_HEIGHT, type ChartLayout} from '../chartLayout';

const BASELINE_OFFSET = 4;

export const ChartAxes = memo(({layout}: {layout: ChartLayout}) => {
  const colors = useColors();
  const textProps = {
    fill: colors.textMuted,
    fontFamily: FONTS.regular,
    fontSize: 11,
  };
  return (
    <G>
      {layout.valueTicks.map(({y, label}) => (
        <Fragment key={y}>
          <Line
            x1={layout.plotLeft}
            x2={layout.width}
            y1={y}
            y2={y}
            stroke={colors.divider}
          />
          <Text x={0} y={y + BASELINE_OFFSET} {...textProps}>
            {label}
          </Text>
        </Fragment>
      ))}
      {layout.timeTicks.map(({x, label}) => (
        <Text
          key={x}
          x={x}
          y={CHART_HEIGHT - BASELINE_OFFSET}
          textAnchor="middle"
          {...textProps}>
          {label}
        </Text>
      ))}
    </G>
  );
});
