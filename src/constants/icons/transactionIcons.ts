import {faArrowDown} from '@fortawesome/free-solid-svg-icons/faArrowDown';
import {faArrowUp} from '@fortawesome/free-solid-svg-icons/faArrowUp';
import {faFlag} from '@fortawesome/free-solid-svg-icons/faFlag';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faQuestion} from '@fortawesome/free-solid-svg-icons/faQuestion';
import {faReply} from '@fortawesome/free-solid-svg-icons/faReply';
import {faRightLeft} from '@fortawesome/free-solid-svg-icons/faRightLeft';
import {faRotateLeft} from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import {faScaleBalanced} from '@fortawesome/free-solid-svg-icons/faScaleBalanced';
import {faSliders} from '@fortawesome/free-solid-svg-icons/faSliders';
import type {TransactionKind} from '@domain/ledger/transaction';
import {ACCOUNT_ICONS} from './accountIcons';
import type {TintedIcon} from './tintedIcon';

export const TRANSACTION_ICONS: Record<
  TransactionKind | 'opening' | 'correction',
  TintedIcon
> = {
  income: {icon: faArrowUp, tint: 'green'},
  expense: {icon: faArrowDown, tint: 'orange'},
  refund: {icon: faReply, tint: 'green'},
  transfer: {icon: faRightLeft, tint: 'teal'},
  payment: ACCOUNT_ICONS.loan,
  balance: {icon: faScaleBalanced, tint: 'violet'},
  adjustment: {icon: faSliders, tint: 'grey'},
  reversal: {icon: faRotateLeft, tint: 'grey'},
  opening: {icon: faFlag, tint: 'blue'},
  correction: {icon: faPen, tint: 'blue'},
};

export const UNEXPLAINED_ICON: TintedIcon = {icon: faQuestion, tint: 'grey'};
