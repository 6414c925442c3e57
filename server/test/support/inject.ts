/** Gives a `send` that reaches the server with no network in between. */
export function injectInto(server) {
  return async ({ method, url, headers, body }) => {
    const response = await server.inject({ method, url, headers, body });
    const isJson = response.body && String(response.headers['content-type']).includes('json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.rawPayload,
    };
  };
}
