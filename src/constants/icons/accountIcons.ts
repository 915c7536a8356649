import {faBitcoinSign} from '@fortawesome/free-solid-svg-icons/faBitcoinSign';
import {faBuildingColumns} from '@fortawesome/free-solid-svg-icons/faBuildingColumns';
import {faCreditCard} from '@fortawesome/free-solid-svg-icons/faCreditCard';
import {faFileContract} from '@fortawesome/free-solid-svg-icons/faFileContract';
import {faPiggyBank} from '@fortawesome/free-solid-svg-icons/faPiggyBank';
import {faWallet} from '@fortawesome/free-solid-svg-icons/faWallet';
import type {AccountDetails, LedgerAccountKind} from '@domain/ledger/account';
import type {TintedIcon} from './tintedIcon';

export const ACCOUNT_ICONS: Record<LedgerAccountKind | 'loan', TintedIcon> = {
  bank: {icon: faBuildingColumns, tint: 'blue'},
  cash: {icon: faWallet, tint: 'green'},
  savings: {icon: faPiggyBank, tint: 'pink'},
  crypto: {icon: faBitcoinSign, tint: 'gold'},
  debt: {icon: faCreditCard, tint: 'orange'},
  loan: {icon: faFileContract, tint: 'violet'},
};

export const getAccountIcon = ({kind, loan}: AccountDetails): TintedIcon =>
  ACCOUNT_ICONS[loan ? 'loan' : kind];
