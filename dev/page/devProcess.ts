import { API, type PreviewSession } from '../api';

async function post(url: string): Promise<Response> {
  const response = await fetch(url, { method: 'POST' });
  if (!response.ok) throw new Error(`${url} answered ${response.status}.`);
  return response;
}

export async function fetchSession(): Promise<PreviewSession> {
  return (await (await post(API.session)).json()) as PreviewSession;
}

export async function replaceHostKey(name: string): Promise<void> {
  await post(`${API.replaceHostKey}?name=${encodeURIComponent(name)}`);
}

/** Asks for the token each time, since a restarted dev process has a new one. */
export async function dialRelay(): Promise<WebSocket> {
  const { token } = await fetchSession();
  return new WebSocket(`ws://${location.host}${API.relay}`, token);
}

export function reloadOnRebuild(): void {
  let loaded: string | undefined;
  new EventSource(API.builds).onmessage = ({ data }: MessageEvent<string>) => {
    loaded ??= data;
    if (data !== loaded) location.reload();
  };
}
