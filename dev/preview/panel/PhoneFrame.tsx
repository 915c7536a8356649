import {useState} from 'react';
import {SAMPLES} from '../../samples';
import {INITIAL_PREVIEW_STATE, usePreviewState} from '../previewState';
import {ClockControls} from './ClockControls';
import {ConditionControls} from './ConditionControls';
import {NotificationList} from './NotificationList';
import {ReceiptControls} from './ReceiptControls';
import './panel.css';

/** Shows the app in a phone-sized frame, beside the controls of the simulated phone. */
export const PhoneFrame = ({initialSearch}: {initialSearch: string}) => {
  const [frame, setFrame] = useState({search: initialSearch, loadCount: 0});
  const openSample = (sampleId: string) =>
    setFrame({search: `?sample=${sampleId}`, loadCount: frame.loadCount + 1});
  const resetPreview = () => {
    usePreviewState.setState(INITIAL_PREVIEW_STATE);
    openSample('empty');
  };
  return (
    <div className="desk">
      <iframe
        key={frame.loadCount}
        title="Daysworth"
        src={`/${frame.search}`}
        allow="camera"
      />
      <aside>
        <h1>Preview</h1>
        <h2>Data</h2>
        <div className="buttons">
          <select
            aria-label="Load a sample"
            value=""
            onChange={event => openSample(event.target.value)}>
            <option value="">Load a sample…</option>
            {SAMPLES.map(({id, label}) => (
              <option key={id} value={id}>
                {label}
              </option>
            ))}
          </select>
          <button onClick={resetPreview}>Reset</button>
        </div>
        <ClockControls />
        <ConditionControls />
        <ReceiptControls onOpenSample={openSample} />
        <NotificationList />
      </aside>
    </div>
  );
};
