import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import type {Tint} from '../colors/colors';

export interface TintedIcon {
  icon: IconDefinition;
  tint: Tint;
}
