import type {SupportedCountry} from '@domain/receipts/link';
import type {Portal} from '../portal';
import {albaniaPortal} from './albania';
import {montenegroPortal} from './montenegro';

export const PORTALS: Record<SupportedCountry, Portal> = {
  ME: montenegroPortal,
  AL: albaniaPortal,
};
