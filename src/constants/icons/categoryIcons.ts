import {faBabyCarriage} from '@fortawesome/free-solid-svg-icons/faBabyCarriage';
import {faBagShopping} from '@fortawesome/free-solid-svg-icons/faBagShopping';
import {faBasketShopping} from '@fortawesome/free-solid-svg-icons/faBasketShopping';
import {faBolt} from '@fortawesome/free-solid-svg-icons/faBolt';
import {faBook} from '@fortawesome/free-solid-svg-icons/faBook';
import {faBriefcase} from '@fortawesome/free-solid-svg-icons/faBriefcase';
import {faBus} from '@fortawesome/free-solid-svg-icons/faBus';
import {faCar} from '@fortawesome/free-solid-svg-icons/faCar';
import {faChartLine} from '@fortawesome/free-solid-svg-icons/faChartLine';
import {faCreditCard} from '@fortawesome/free-solid-svg-icons/faCreditCard';
import {faDumbbell} from '@fortawesome/free-solid-svg-icons/faDumbbell';
import {faGift} from '@fortawesome/free-solid-svg-icons/faGift';
import {faGraduationCap} from '@fortawesome/free-solid-svg-icons/faGraduationCap';
import {faHandHoldingHeart} from '@fortawesome/free-solid-svg-icons/faHandHoldingHeart';
import {faHeartPulse} from '@fortawesome/free-solid-svg-icons/faHeartPulse';
import {faHouse} from '@fortawesome/free-solid-svg-icons/faHouse';
import {faKey} from '@fortawesome/free-solid-svg-icons/faKey';
import {faLandmark} from '@fortawesome/free-solid-svg-icons/faLandmark';
import {faLaptop} from '@fortawesome/free-solid-svg-icons/faLaptop';
import {faMobileScreen} from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import {faMugHot} from '@fortawesome/free-solid-svg-icons/faMugHot';
import {faPaw} from '@fortawesome/free-solid-svg-icons/faPaw';
import {faPlane} from '@fortawesome/free-solid-svg-icons/faPlane';
import {faPumpSoap} from '@fortawesome/free-solid-svg-icons/faPumpSoap';
import {faScissors} from '@fortawesome/free-solid-svg-icons/faScissors';
import {faShapes} from '@fortawesome/free-solid-svg-icons/faShapes';
import {faShirt} from '@fortawesome/free-solid-svg-icons/faShirt';
import {faTag} from '@fortawesome/free-solid-svg-icons/faTag';
import {faTicket} from '@fortawesome/free-solid-svg-icons/faTicket';
import {faUtensils} from '@fortawesome/free-solid-svg-icons/faUtensils';
import {faWrench} from '@fortawesome/free-solid-svg-icons/faWrench';
import type {TintedIcon} from './tintedIcon';

/** The keys are stored in the database, so they never change. */
export const CATEGORY_ICONS: Record<string, TintedIcon> = {
  basket: {icon: faBasketShopping, tint: 'orange'},
  house: {icon: faHouse, tint: 'blue'},
  bolt: {icon: faBolt, tint: 'gold'},
  utensils: {icon: faUtensils, tint: 'pink'},
  car: {icon: faCar, tint: 'violet'},
  bus: {icon: faBus, tint: 'teal'},
  heartPulse: {icon: faHeartPulse, tint: 'red'},
  soap: {icon: faPumpSoap, tint: 'teal'},
  bag: {icon: faBagShopping, tint: 'green'},
  ticket: {icon: faTicket, tint: 'pink'},
  plane: {icon: faPlane, tint: 'blue'},
  gift: {icon: faGift, tint: 'pink'},
  graduationCap: {icon: faGraduationCap, tint: 'violet'},
  landmark: {icon: faLandmark, tint: 'gold'},
  creditCard: {icon: faCreditCard, tint: 'teal'},
  briefcase: {icon: faBriefcase, tint: 'green'},
  laptop: {icon: faLaptop, tint: 'blue'},
  chartLine: {icon: faChartLine, tint: 'violet'},
  key: {icon: faKey, tint: 'gold'},
  handHoldingHeart: {icon: faHandHoldingHeart, tint: 'teal'},
  tag: {icon: faTag, tint: 'orange'},
  paw: {icon: faPaw, tint: 'gold'},
  baby: {icon: faBabyCarriage, tint: 'pink'},
  dumbbell: {icon: faDumbbell, tint: 'green'},
  mug: {icon: faMugHot, tint: 'orange'},
  shirt: {icon: faShirt, tint: 'violet'},
  phone: {icon: faMobileScreen, tint: 'blue'},
  wrench: {icon: faWrench, tint: 'teal'},
  book: {icon: faBook, tint: 'green'},
  scissors: {icon: faScissors, tint: 'red'},
};

const UNCATEGORISED_ICON: TintedIcon = {icon: faShapes, tint: 'grey'};

export const getCategoryIcon = (category?: {icon: string}): TintedIcon =>
  (category && CATEGORY_ICONS[category.icon]) ?? UNCATEGORISED_ICON;
