/** Returns a random UUID. `crypto.randomUUID` is missing on a plain HTTP address other than localhost. */
export function createId() {
  const getRandomDigit = () => (crypto.getRandomValues(new Uint8Array(1))[0] % 16).toString(16);
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, getRandomDigit);
}
