export {OnboardingScreen} from './OnboardingScreen';
