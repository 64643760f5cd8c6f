/**
 * Sends the requests of `httpClient` to an in-memory API without a socket, after one ingestion of `notices`.
 * Returns the API with `isReachable`, which tests may change, and `requests`, each `{ method, url, params, body }`.
 */
export function connectInMemoryApi(api, httpClient, notices = []) {
  const server = { ...api, isReachable: true, requests: [] };
  api.publish(notices);
  api.recordIngestion();

  httpClient.defaults.adapter = async (config) => {
    const { url, params, data, headers, validateStatus } = config;
    const method = config.method.toUpperCase();
    server.requests.push({ method, url, params, body: data && JSON.parse(data) });
    if (!server.isReachable) throw Object.assign(new Error('Network Error'), { isAxiosError: true, config });
    const reply = await api.injectRequest({
      method,
      url: httpClient.getUri({ url, params, baseURL: '' }),
      headers: headers.toJSON(),
      body: data,
    });
    const response = { status: reply.statusCode, headers: reply.headers, data: reply.body, config };
    if (validateStatus(response.status)) return response;
    const error = new Error(`Request failed with status code ${response.status}`);
    throw Object.assign(error, { isAxiosError: true, config, response });
  };
  return server;
}
