import {QueryBoundary} from '@components/molecules/QueryBoundary';
import {RowGroup} from '@components/molecules/RowGroup';
import {Page} from '@components/templates/Page';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {findNextStep} from '@domain/habit/path';
import {usePathSteps} from '@hooks/usePathSteps';
import {PathSummary} from './partials/PathSummary';
import {StepRow} from './partials/StepRow';

export const PathScreen = () => (
  <Page title={strings.navigation.menu.Path} subtitle={strings.path.subtitle}>
    <PageScroll>
      <QueryBoundary query={usePathSteps()}>
        {steps => (
          <>
            <PathSummary steps={steps} />
            <RowGroup>
              {steps.map(step => (
                <StepRow
                  key={step.key}
                  step={step}
                  isNext={step === findNextStep(steps)}
                />
              ))}
            </RowGroup>
          </>
        )}
      </QueryBoundary>
    </PageScroll>
  </Page>
);
