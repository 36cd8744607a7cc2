/** Runs in the page through `page.evaluate`, so it cannot reference anything outside itself. */
export function findLayoutFaults(): string[] {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE = 1.5;
  const CONTROL_SELECTOR =
    'button, input, select, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]';
  const UNTRANSLATED_TEXT = /{{|\bundefined\b|\bNaN\b|^[a-z]\w*(\.\w+)+$/;

  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const faults = new Set<string>();

  function listAncestors(element) {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  function isVisible(element) {
    return element.checkVisibility({ opacityProperty: true });
  }

  function findScrollContainer(element) {
    return listAncestors(element).find((ancestor) =>
      /auto|scroll/.test(getComputedStyle(ancestor).overflow),
    );
  }

  function getTextRects(node, start = 0, end = node.data.trimEnd().length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  /** One rectangle per word, which excludes the spaces that hang past the end of a line. */
  function getWordRects(node) {
    return [...node.data.matchAll(/\S+/g)].flatMap(({ 0: word, index }) =>
      getTextRects(node, index, index + word.length),
    );
  }

  function isClipped(node, rect) {
    const middleY = (rect.top + rect.bottom) / 2;
    let scrollsVertically = false;
    for (const ancestor of listAncestors(node.parentElement)) {
      const { overflowX, overflowY } = getComputedStyle(ancestor);
      if (overflowX === 'visible') continue;
      if (overflowX === 'auto') return false;
      scrollsVertically ||= overflowY === 'auto';
      const box = ancestor.getBoundingClientRect();
      if (rect.left < box.left - TOLERANCE || rect.right > box.right + TOLERANCE) return true;
      if (!scrollsVertically && (middleY < box.top || middleY > box.bottom)) return true;
    }
    return false;
  }

  function isOverlapping(first, second) {
    const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    // A font's bounding box is taller than its glyphs, so adjacent lines intersect a little.
    return width > TOLERANCE && height > 0.7 * Math.min(first.height, second.height);
  }

  function isTruncatedByDesign(element) {
    return listAncestors(element).some((ancestor) => {
      const { textOverflow, webkitLineClamp } = getComputedStyle(ancestor);
      const isScreenReaderOnly = ancestor.clientWidth === 1;
      return textOverflow === 'ellipsis' || webkitLineClamp !== 'none' || isScreenReaderOnly;
    });
  }

  const textRuns = [...root.querySelectorAll(':not(svg *, option, textarea, noscript, script)')]
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node instanceof Text && node.data.trim())
    .filter((node) => isVisible(node.parentElement) && !isTruncatedByDesign(node.parentElement))
    .map((node) => ({
      node,
      rects: getWordRects(node),
      scrollContainer: findScrollContainer(node.parentElement),
    }));

  for (const [index, { node, rects, scrollContainer }] of textRuns.entries()) {
    const text = node.data.slice(0, 40);
    if (UNTRANSLATED_TEXT.test(node.data)) faults.add(`untranslated: ${text}`);
    if (rects.some((rect) => isClipped(node, rect))) faults.add(`clipped: ${text}`);
    for (const { 0: word, index: start } of node.data.matchAll(/(?<!\S)\w+(?=[,.]?(\s|$))/g)) {
      if (getTextRects(node, start, start + word.length).length > 1) {
        faults.add(`word split across lines: ${word}`);
      }
    }
    for (const other of textRuns.slice(index + 1)) {
      if (other.scrollContainer !== scrollContainer) continue;
      if (rects.some((rect) => other.rects.some((otherRect) => isOverlapping(rect, otherRect)))) {
        faults.add(`overlap: ${text} / ${other.node.data.slice(0, 40)}`);
      }
    }
  }

  for (const control of [...root.querySelectorAll(CONTROL_SELECTOR)].filter(isVisible)) {
    const { width, height } = control.getBoundingClientRect();
    const name = (control.ariaLabel ?? control.textContent).slice(0, 40);
    if (Math.min(width, height) < MIN_TARGET_SIZE - 0.5) faults.add(`target under 44 px: ${name}`);
    if (control.tabIndex < 0 && control.ariaDisabled !== 'true') {
      faults.add(`not keyboard-focusable: ${name}`);
    }
  }
  return [...faults];
}
