export * from './SectionTabs';
