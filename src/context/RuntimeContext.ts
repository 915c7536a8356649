import {createContext} from 'react';
import type {Runtime} from '@actions/runtime';
import type {Services} from '@interfaces/services';

export interface AppRuntime extends Runtime {
  services: Services;
}

export const RuntimeContext = createContext<AppRuntime | null>(null);
