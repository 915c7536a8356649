import {replayInNode} from '../../dev/node/replayInNode';
import {LIFE_SAMPLE} from '../../dev/samples/life/lifeSample';

const NOW = '2027-06-16T10:00';

test('the app accepts every step of the sample life', async () => {
  const scenario = LIFE_SAMPLE.createScenario(Date.parse(NOW));

  const {report} = await replayInNode({...scenario, now: NOW});

  expect(report.refused).toEqual([]);
});
