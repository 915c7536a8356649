export * from './MainTabs';
