export * from './TextBox';
export * from './styles';
