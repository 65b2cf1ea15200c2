export function createFakeCrashReporter() {
  const reportedErrors = [];
  return {
    reportedErrors,
    reportError(error) {
      reportedErrors.push(error);
    },
  };
}
