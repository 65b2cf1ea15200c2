// Remote procedure calls from a parent process to its child.

/** Runs in the child: answers the parent's calls to the functions of `commands`. */
export function serveCommands(commands) {
  process.on('message', async ({ id, name, parameters }) => {
    try {
      process.send({ id, result: await commands[name](...parameters) });
    } catch (error) {
      process.send({ id, errorMessage: error.stack });
    }
  });
  process.on('disconnect', () => process.exit());
}

/** Runs in the parent: returns `callCommand(name, ...parameters)`. */
export function connectCommands(child) {
  const pendingCalls = new Map();
  let callCount = 0;

  function settleCall({ id, result, errorMessage }) {
    const { resolve, reject } = pendingCalls.get(id);
    pendingCalls.delete(id);
    if (errorMessage) {
      reject(new Error(errorMessage));
    } else {
      resolve(result);
    }
  }

  child.on('message', settleCall);
  child.on('exit', (exitCode) => {
    const errorMessage = `The child process exited with code ${exitCode}`;
    [...pendingCalls.keys()].forEach((id) => settleCall({ id, errorMessage }));
  });

  return (name, ...parameters) =>
    new Promise((resolve, reject) => {
      callCount += 1;
      pendingCalls.set(callCount, { resolve, reject });
      child.send({ id: callCount, name, parameters });
    });
}
