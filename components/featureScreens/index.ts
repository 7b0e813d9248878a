export * from './screens';

/** Phones have one bundle, so there is nothing to load. */
export function preloadFeatureScreens(): void {}
