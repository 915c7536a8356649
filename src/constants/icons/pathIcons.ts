import {faArrowTrendUp} from '@fortawesome/free-solid-svg-icons/faArrowTrendUp';
import {faArrowUp} from '@fortawesome/free-solid-svg-icons/faArrowUp';
import {faChartLine} from '@fortawesome/free-solid-svg-icons/faChartLine';
import {faChartPie} from '@fortawesome/free-solid-svg-icons/faChartPie';
import {faCreditCard} from '@fortawesome/free-solid-svg-icons/faCreditCard';
import {faGlasses} from '@fortawesome/free-solid-svg-icons/faGlasses';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faQrcode} from '@fortawesome/free-solid-svg-icons/faQrcode';
import {faRotateLeft} from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import {faScaleBalanced} from '@fortawesome/free-solid-svg-icons/faScaleBalanced';
import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {faStore} from '@fortawesome/free-solid-svg-icons/faStore';
import {faTag} from '@fortawesome/free-solid-svg-icons/faTag';
import type {StepKey} from '@domain/habit/pathSteps';
import type {TintedIcon} from './tintedIcon';

export const PATH_ICONS: Record<StepKey, TintedIcon> = {
  balance: {icon: faScaleBalanced, tint: 'violet'},
  income: {icon: faArrowUp, tint: 'green'},
  lens: {icon: faGlasses, tint: 'teal'},
  naming: {icon: faPen, tint: 'orange'},
  spending: {icon: faChartPie, tint: 'blue'},
  priceInDays: {icon: faTag, tint: 'violet'},
  trend: {icon: faChartLine, tint: 'green'},
  correction: {icon: faRotateLeft, tint: 'gold'},
  debt: {icon: faCreditCard, tint: 'pink'},
  receipt: {icon: faQrcode, tint: 'blue'},
  warranty: {icon: faShieldHalved, tint: 'violet'},
  shops: {icon: faStore, tint: 'green'},
  inflation: {icon: faArrowTrendUp, tint: 'orange'},
};
