export function createFakeClipboard() {
  const copiedTexts = [];
  return {
    copiedTexts,
    async copyText(text) {
      copiedTexts.push(text);
    },
  };
}
