export function createFakeLinks() {
  const links = {
    openedUrls: [],
    isAvailable: true,

    async openUrl(url) {
      if (links.isAvailable) {
        links.openedUrls.push(url);
      }
      return links.isAvailable;
    },
  };
  return links;
}
