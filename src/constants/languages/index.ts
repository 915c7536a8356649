import * as english from './en';

/** Every word on screen. Another language implements `typeof english`. */
export const strings = english;
