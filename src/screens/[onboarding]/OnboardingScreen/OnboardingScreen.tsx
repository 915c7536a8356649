import {Page} from '@components/templates/Page';

export const OnboardingScreen = () => <Page title="Onboarding" />;
