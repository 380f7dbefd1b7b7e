const HTML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => HTML_ENTITIES[character]);
}

/** Splits `text` at blank lines. A run of them counts as one, so that it cannot fill a page. */
function splitParagraphs(text: string): string[] {
  const trimmedLines = text.split('\n').map((line) => line.trimEnd());
  return trimmedLines
    .join('\n')
    .trim()
    .split(/\n{2,}/)
    .filter(Boolean);
}

export function renderParagraphs(text: string): string {
  return splitParagraphs(text)
    .map((paragraph) => `<p dir="auto">${escapeHtml(paragraph)}</p>`)
    .join('');
}
