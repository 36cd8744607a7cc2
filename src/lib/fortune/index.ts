// This door brings every verse with it. Code that needs none imports the other files directly.
export * from './boneTable';
export * from './readProfile';
export * from './zodiacYear';
