import {QueryBoundary} from '@components/molecules/QueryBoundary';
import {useLiveQuery} from '@hooks/useLiveQuery';
import {queryFlowSetup, type FlowEditorParams} from './flowSetup';
import {FlowForm} from './partials/FlowForm';

/** Adds or corrects an income, an expense or a refund. */
export const FlowEditor = (params: FlowEditorParams) => (
  <QueryBoundary query={useLiveQuery(queryFlowSetup, params)}>
    {setup => <FlowForm {...setup} />}
  </QueryBoundary>
);
