/** The token that the server wrote into this page, if a session is under way. It is kept nowhere else. */
export function takeSessionToken(): string | undefined {
  const tag = document.querySelector<HTMLMetaElement>('meta[name="session"]');
  tag?.remove();
  return tag?.content;
}
