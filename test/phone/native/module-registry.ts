import { jest } from '@jest/globals';

const nativeModules = new Map<string, object>();

// jest-expo answers for every other module, with the mock that the module's package ships.
const modulesCore = jest.requireMock('expo-modules-core');
for (const functionName of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const requireDefaultMock = modulesCore[functionName];
  modulesCore[functionName] = (name: string) => nativeModules.get(name) ?? requireDefaultMock(name);
}

/** Makes `requireNativeModule(name)` return an event emitter that has `members`. */
export function registerNativeModule<Members extends object>(name: string, members: Members) {
  const nativeModule = Object.assign(new modulesCore.NativeModule(), members);
  nativeModules.set(name, nativeModule);
  return nativeModule;
}
