/**
 * Node's own `require`. Under a React Native preset, Jest's would give the browser builds of axios
 * and ws, and would put those packages and Playwright on the test's fake timers.
 */
export const nodeRequire = process.getBuiltinModule('node:module').createRequire(__filename);
