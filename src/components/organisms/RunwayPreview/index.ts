export * from './RunwayPreview';
