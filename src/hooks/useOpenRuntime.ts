import {useCallback, useEffect, useState} from 'react';
import {openRuntime} from '@actions/openRuntime';
import type {AppRuntime} from '@context/RuntimeContext';
import type {Services} from '@interfaces/services';

type OpenState =
  | {status: 'opening'}
  | {status: 'open'; runtime: AppRuntime}
  | {status: 'failed'; error: unknown};

export const useOpenRuntime = (services: Services) => {
  const [state, setState] = useState<OpenState>({status: 'opening'});
  const startOpening = useCallback(() => {
    setState({status: 'opening'});
    openRuntime(services).then(
      runtime => setState({status: 'open', runtime: {...runtime, services}}),
      (error: unknown) => setState({status: 'failed', error}),
    );
  }, [services]);
  useEffect(startOpening, [startOpening]);
  return {state, retryOpening: startOpening};
};
