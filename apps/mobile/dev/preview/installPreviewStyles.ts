// Removes two browser artifacts that a phone does not have: the focus outline of a text input, and
// react-native-web's teal switch thumb.
const PREVIEW_CSS = `
  input, textarea { outline: none; }
  div:has(+ input[role='switch']) { background-color: white !important; }
`;

export function installPreviewStyles(): void {
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: PREVIEW_CSS }),
  );
}
