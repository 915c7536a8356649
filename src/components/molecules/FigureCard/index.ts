export * from './FigureCard';
