export * from './geometry';
export * from './land';
export * from './layout';
export * from './light';
export * from './random';
export * from './sky';
export * from './style';
