export * from './RootStack';
