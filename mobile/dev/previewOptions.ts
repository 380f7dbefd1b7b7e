// Options come from the query string, as in `/?sample=1&fontScale=2`, and last until the tab closes.
for (const [name, value] of new URLSearchParams(location.search)) sessionStorage.setItem(name, value);

export function getPreviewOption(name: string): string | null {
  return sessionStorage.getItem(name);
}
