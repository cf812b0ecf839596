// The package is pinned because 1.6.0 crashes Node 20, and 1.5.1 comes without types.
declare module 'fs-native-extensions' {
  export function tryLock(descriptor: number): boolean;
}
