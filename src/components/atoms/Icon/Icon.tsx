import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import {memo} from 'react';
import {View} from 'react-native';
import type {ColorName} from '@constants/colors/colors';
import {useColors} from '@hooks/useColors';

interface IconProps {
  icon: IconDefinition;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control around it carries the label. */
export const Icon = memo(({icon, color = 'text', size = 18}: IconProps) => (
  <View aria-hidden>
    <FontAwesomeIcon icon={icon} color={useColors()[color]} size={size} />
  </View>
));
