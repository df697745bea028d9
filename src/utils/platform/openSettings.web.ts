/** No page may open the browser's settings. */
export async function openSettings(): Promise<boolean> {
  return false;
}
