export * from './candidates';
export * from './hours';
export * from './people';
export * from './purposes';
export * from './purposeSearch';
export * from './ranges';
export * from './reasons';
export * from './waysOn';
