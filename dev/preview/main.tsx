import {createRoot} from 'react-dom/client';
import {enableScreens} from 'react-native-screens';
import {App} from '../../App';
import {loadSample} from './loadSample';
import {PhoneFrame} from './panel/PhoneFrame';
import {previewServices} from './previewServices';

const MIN_FRAMED_WIDTH = 760;

// Detaches inactive tabs and menu screens, which is the default only on a phone.
enableScreens();

const startPage = async () => {
  const root = createRoot(document.getElementById('root')!);
  const {search} = window.location;
  // Clearing the query keeps a reload from loading the sample again.
  window.history.replaceState(null, '', '/');

  if (window.innerWidth >= MIN_FRAMED_WIDTH) {
    root.render(<PhoneFrame initialSearch={search} />);
    return;
  }
  const sampleId = new URLSearchParams(search).get('sample');
  if (sampleId) {
    root.render(<p className="loading">Loading the sample…</p>);
    await loadSample(sampleId);
  }
  root.render(<App services={previewServices} />);
};

startPage();
