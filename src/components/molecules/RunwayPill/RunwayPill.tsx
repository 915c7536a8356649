import {faHourglassHalf} from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import {setLens} from '@actions/settings';
import {HeaderPill} from '@components/atoms/HeaderPill';
import {strings} from '@constants/languages';
import {getNextLens} from '@domain/runway/lens';
import {useAction} from '@hooks/useAction';
import {useLens} from '@hooks/useLens';
import {useNow} from '@hooks/useNow';
import {useRuntime} from '@hooks/useRuntime';

const TICK_INTERVAL_MS = 10_000;

export const RunwayPill = () => {
  const runtime = useRuntime();
  const {runAction} = useAction();
  const {context, formatRunway} = useLens();
  const runwayText = formatRunway(useNow(TICK_INTERVAL_MS));
  return (
    <HeaderPill
      tone="brand"
      icon={faHourglassHalf}
      label={runwayText}
      aria-label={strings.common.runwayPill(runwayText)}
      onPress={() => runAction(() => setLens(runtime, getNextLens(context)))}
    />
  );
};
