import { STALL_MS } from './waiting';

let requestCount = 0;

/** The tests stand where a reverse proxy would, in front of phones at many addresses. */
function nextAddress() {
  requestCount += 1;
  return `192.0.2.${requestCount % 256}`;
}

function encode(body) {
  if (body === undefined || Buffer.isBuffer(body) || body instanceof FormData) return { body };
  return { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
}

export async function sendTo(apiUrl, { method, url, headers, body }) {
  const encoded = encode(body);
  const response = await fetch(apiUrl + url, {
    method,
    body: encoded.body,
    headers: { 'x-forwarded-for': nextAddress(), ...encoded.headers, ...headers },
    signal: AbortSignal.timeout(STALL_MS),
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
  return { status: response.status, body: isJson ? JSON.parse(String(bytes)) : bytes };
}
