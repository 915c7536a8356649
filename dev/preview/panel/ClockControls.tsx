import {format} from 'date-fns/format';
import {MS_PER_DAY} from '@domain/calendar/day';
import {getPreviewNow, usePreviewState} from '../previewState';

const CLOCK_STEPS_IN_DAYS = {
  '−1 day': -1,
  '+1 hour': 1 / 24,
  '+1 day': 1,
  '+1 week': 7,
  '+30 days': 30,
};

export const ClockControls = () => {
  const clockOffsetMs = usePreviewState(state => state.clockOffsetMs);
  const setOffset = (offsetMs: number) =>
    usePreviewState.setState({clockOffsetMs: offsetMs});
  return (
    <>
      <h2>Clock: {format(getPreviewNow(), 'EEE d MMM yyyy, HH:mm')}</h2>
      <div className="buttons">
        {Object.entries(CLOCK_STEPS_IN_DAYS).map(([label, dayCount]) => (
          <button
            key={label}
            onClick={() => setOffset(clockOffsetMs + dayCount * MS_PER_DAY)}>
            {label}
          </button>
        ))}
        <button onClick={() => setOffset(0)}>Now</button>
      </div>
    </>
  );
};
