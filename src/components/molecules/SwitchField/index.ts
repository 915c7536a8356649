export * from './SwitchField';
