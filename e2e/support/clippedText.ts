/** Runs in the page. Returns the visible texts that are truncated or broken inside a word. */
export function listClippedTexts() {
  const clippedTexts = new Set<string>();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const element = node.parentElement!;
    if (element.clientWidth === 0 || node.data.trim().length < 2) {
      continue;
    }
    const isTruncated =
      element.scrollWidth > element.clientWidth + 1 ||
      element.scrollHeight > element.clientHeight + 8;
    const hasBrokenWord = [...node.data.matchAll(/\p{Script=Latin}{2,}/gu)].some((word) => {
      const range = document.createRange();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
    });
    if (isTruncated || hasBrokenWord) {
      clippedTexts.add(node.data.replace(/\s+/g, ' '));
    }
  }
  return [...clippedTexts];
}
