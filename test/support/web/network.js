/** Lets the server process the next POST to `urlPattern`, and drops its response. */
export function dropNextResponse(page, urlPattern) {
  let isDropped = false;
  return page.route(urlPattern, async (route) => {
    if (isDropped || route.request().method() !== 'POST') {
      return route.fallback();
    }
    isDropped = true;
    await route.fetch();
    return route.abort();
  });
}

/** Call before the page loads. Resolves to controls that cut and allow the page's socket. */
export async function interceptSocket(page) {
  let isBlocked = false;
  let currentRoute = null;
  await page.routeWebSocket(/\/ws/, (route) => {
    currentRoute = route;
    return isBlocked ? route.close() : route.connectToServer();
  });
  return {
    block() {
      isBlocked = true;
      return currentRoute.close();
    },
    unblock() {
      isBlocked = false;
    },
  };
}
