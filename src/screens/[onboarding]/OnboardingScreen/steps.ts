import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useFormContext} from 'react-hook-form';
import type {OnboardingFormValues} from '@actions/forms/onboardingForm';
import type {Onboarding} from '@actions/onboarding';

export const FORM_STEPS = ['currency', 'account', 'cadence'] as const;

export type FormStep = (typeof FORM_STEPS)[number];

export type StepParams = Record<'welcome' | FormStep, undefined>;

export type StepProps = NativeStackScreenProps<StepParams>;

export const useOnboardingForm = useFormContext<
  OnboardingFormValues,
  unknown,
  Onboarding
>;
