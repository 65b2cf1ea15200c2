import { lazy } from 'react';

/** React.lazy for the named export `exportName` of the module that `importModule()` loads. */
export function createLazyComponent(importModule, exportName) {
  return lazy(async () => ({ default: (await importModule())[exportName] }));
}
