function createNetworkError(config) {
  const properties = { isAxiosError: true, code: 'ERR_NETWORK', config };
  return Object.assign(new Error('Network Error'), properties);
}

/** Makes the real requests of the axios instance `httpClient` fail while `network` is offline. */
export function createFakeHttpClient({ httpClient, network }) {
  const droppedRoutes = new Set();

  httpClient.interceptors.request.use((config) => {
    if (!network.isOnline()) {
      throw createNetworkError(config);
    }
    return config;
  });
  httpClient.interceptors.response.use((response) => {
    const { method, url } = response.config;
    if (droppedRoutes.delete(`${method.toUpperCase()} ${url}`) || !network.isOnline()) {
      throw createNetworkError(response.config);
    }
    return response;
  });

  return Object.assign(httpClient, {
    /** The server handles the next request to `route` ("POST /tips"), but its reply is lost. */
    dropNextResponse(route) {
      droppedRoutes.add(route);
    },
  });
}
