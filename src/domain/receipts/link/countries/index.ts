import {albaniaLinkFormat} from './albania';
import {montenegroLinkFormat} from './montenegro';

export const COUNTRY_LINK_FORMATS = {
  ME: montenegroLinkFormat,
  AL: albaniaLinkFormat,
};

export type SupportedCountry = keyof typeof COUNTRY_LINK_FORMATS;

export const SUPPORTED_COUNTRIES = Object.keys(
  COUNTRY_LINK_FORMATS,
) as SupportedCountry[];
