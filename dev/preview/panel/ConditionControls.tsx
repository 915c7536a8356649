import {usePreviewState} from '../previewState';

const CONDITIONS = [
  ['isOffline', 'Offline'],
  ['isCameraDenied', 'Camera denied'],
  ['areNotificationsDenied', 'Notifications denied'],
  ['isDiskFull', 'Disk full'],
  ['isDatabaseCorrupt', 'Database will not open (reload)'],
] as const;

export const ConditionControls = () => {
  const state = usePreviewState();
  return (
    <>
      <h2>Phone</h2>
      {CONDITIONS.map(([key, label]) => (
        <label key={key}>
          <input
            type="checkbox"
            checked={state[key]}
            onChange={event =>
              usePreviewState.setState({[key]: event.target.checked})
            }
          />
          {label}
        </label>
      ))}
      <input
        type="text"
        aria-label="Clipboard"
        placeholder="Clipboard"
        value={state.clipboardText}
        onChange={event =>
          usePreviewState.setState({clipboardText: event.target.value})
        }
      />
    </>
  );
};
