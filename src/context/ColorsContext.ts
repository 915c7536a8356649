import {createContext} from 'react';
import {LIGHT_COLORS} from '@constants/colors/colors';

export const ColorsContext = createContext(LIGHT_COLORS);
