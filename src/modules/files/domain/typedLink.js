/** A link as people type or paste it, with the `https://` that they leave out. */
export function typedLink(text) {
  const typed = text.trim();
  return /^[^\s/:]+\.[^\s/:.]+(:\d+)?([/?#]|$)/.test(typed) ? `https://${typed}` : typed;
}
