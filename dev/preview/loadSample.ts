import {playScenario} from '../replay/playScenario';
import {SAMPLES} from '../samples';
import {getPreviewNow} from './previewState';
import {previewServices} from './previewServices';
import {replaceBrowserDatabase} from './standIns/browserDatabase';
import {eraseBrowserFiles} from './standIns/browserFiles';
import {eraseBrowserPreferences} from './standIns/browserPreferences';

/** Replaces all of the preview's data with the sample `sampleId`. */
export const loadSample = async (sampleId: string): Promise<void> => {
  if (sampleId === 'benchmark') {
    // Only the tap benchmark serves this file.
    await replaceBrowserDatabase('/benchmark.db');
    return;
  }
  const sample = SAMPLES.find(({id}) => id === sampleId);
  if (!sample) {
    throw new RangeError(`Unknown sampleId "${sampleId}"`);
  }
  eraseBrowserPreferences();
  await Promise.all([replaceBrowserDatabase(), eraseBrowserFiles()]);
  const {runtime, refusedIndexes} = await playScenario(
    sample.createScenario(getPreviewNow()),
    previewServices,
  );
  if (refusedIndexes.length > 0) {
    throw new Error(
      `Sample "${sampleId}" has refused steps: ${refusedIndexes}`,
    );
  }
  await sample.finishSetup?.(runtime);
};
