// Sends "METHOD /path" as it is, for tests of statuses and headers. `address` needs TRUST_PROXY.
export async function request(server, route, options = {}) {
  const { token, body, address, headers, signal } = options;
  const { text = JSON.stringify(body) } = options;
  const [method, path] = route.split(" ");
  const response = await fetch(`${server.url}/api${path}`, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(text !== undefined && { "Content-Type": "application/json" }),
      ...(address && { "X-Forwarded-For": address }),
      ...headers,
    },
    body: text,
    signal,
  });
  const answer = await response.text();
  return {
    status: response.status,
    headers: response.headers,
    body: answer ? JSON.parse(answer) : null,
  };
}
