/** Runs in the page, so it can use nothing from outside its own body. */
export function findLayoutFaults({ allowsSplitWords }: { allowsSplitWords: boolean }): string[] {
  const MIN_TARGET_SIZE = 48;
  const MIN_SCROLL_AREA_HEIGHT = 96;
  const TOLERANCE = 2;
  const CONTROL_SELECTOR = '[role=button], [role=switch], [role=radio], input';

  type Box = Pick<DOMRect, 'left' | 'top' | 'right' | 'bottom'>;

  const layer = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const faults: string[] = [];

  function findVisible(selector: string): Element[] {
    return [...layer.querySelectorAll(selector)].filter(element => element.checkVisibility());
  }

  function getName(element: Element): string {
    return `"${(element.ariaLabel || element.textContent || '').slice(0, 40)}"`;
  }

  function getAncestors(element: Element): Element[] {
    return element.parentElement
      ? [element.parentElement, ...getAncestors(element.parentElement)]
      : [];
  }

  function isScrollArea(element: Element): boolean {
    const { overflowY, touchAction } = getComputedStyle(element);
    // A list turns its scrolling off during a drag.
    return overflowY === 'auto' || (overflowY === 'hidden' && touchAction === 'none');
  }

  function isTruncated(element: Element): boolean {
    const style = getComputedStyle(element);
    return style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';
  }

  function intersectBoxes(first: Box, second: Box): Box {
    return {
      left: Math.max(first.left, second.left),
      top: Math.max(first.top, second.top),
      right: Math.min(first.right, second.right),
      bottom: Math.min(first.bottom, second.bottom),
    };
  }

  function getVisibleBox(element: Element): Box {
    return getAncestors(element)
      .filter(isScrollArea)
      .map((ancestor): Box => ancestor.getBoundingClientRect())
      .reduce(intersectBoxes, element.getBoundingClientRect());
  }

  /** Inside a scroll area, only the sides can clip. */
  function checkClipping(element: Element): void {
    const box = element.getBoundingClientRect();
    let canScroll = false;
    const isClipped = getAncestors(element).some(ancestor => {
      canScroll ||= isScrollArea(ancestor);
      const bounds = ancestor.getBoundingClientRect();
      const isBoundary =
        ancestor.matches(CONTROL_SELECTOR) || getComputedStyle(ancestor).overflowX !== 'visible';
      const overflowX = Math.max(bounds.left - box.left, box.right - bounds.right);
      const overflowY = canScroll ? 0 : Math.max(bounds.top - box.top, box.bottom - bounds.bottom);
      return isBoundary && Math.max(overflowX, overflowY) > TOLERANCE;
    });
    const overflowsItself =
      !element.matches(CONTROL_SELECTOR) &&
      !isTruncated(element) &&
      (element.scrollWidth > element.clientWidth + TOLERANCE ||
        element.scrollHeight > element.clientHeight + 2 * TOLERANCE);
    if (isClipped || overflowsItself) {
      faults.push(`clipped: ${getName(element)}`);
    }
  }

  /** Looks at natural-language words only: commands and class names have to break somewhere. */
  function checkSplitWords(element: Element): void {
    for (const node of isTruncated(element) ? [] : element.childNodes) {
      for (const match of (node.nodeValue ?? '').matchAll(
        /(?<=^|\s)\p{L}\p{Ll}+(?=[.,:?]?(\s|$))/gu,
      )) {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        if (new Set([...range.getClientRects()].map(rect => Math.round(rect.top))).size > 1) {
          faults.push(`split word: "${match[0]}"`);
        }
      }
    }
  }

  function checkControl(element: Element): void {
    const { width, height } = element.getBoundingClientRect();
    if (Math.min(width, height) < MIN_TARGET_SIZE - 0.5) {
      faults.push(
        `small target: ${getName(element)} is ${Math.round(width)}x${Math.round(height)}`,
      );
    }
    if (!element.ariaLabel) {
      faults.push(`unlabeled control: ${element.outerHTML.slice(0, 80)}`);
    }
  }

  function checkOverlaps(elements: Element[]): void {
    const entries = elements.map(element => ({ element, box: getVisibleBox(element) }));
    entries.forEach((first, index) => {
      for (const second of entries.slice(index + 1)) {
        const { left, top, right, bottom } = intersectBoxes(first.box, second.box);
        const isNested =
          first.element.contains(second.element) || second.element.contains(first.element);
        if (!isNested && Math.min(right - left, bottom - top) > 2 * TOLERANCE) {
          faults.push(`overlap: ${getName(first.element)} and ${getName(second.element)}`);
        }
      }
    });
  }

  const texts = findVisible('[dir=auto]:not(input)').filter(element => element.textContent);
  const controls = findVisible(CONTROL_SELECTOR);
  // A toast ignores touches and floats over the screen by design.
  const isToastText = (element: Element) => element.parentElement?.role === 'alert';

  [...texts, ...controls].forEach(checkClipping);
  controls.forEach(checkControl);
  checkOverlaps([...controls, ...texts.filter(element => !isToastText(element))]);
  if (!allowsSplitWords) {
    texts.forEach(checkSplitWords);
  }
  for (const area of findVisible('div').filter(isScrollArea)) {
    if (area.clientHeight < MIN_SCROLL_AREA_HEIGHT) {
      faults.push(`scroll area: only ${area.clientHeight} high`);
    }
  }
  // A browser draws a string outside a Text, but on Android it is an error.
  for (const view of findVisible('div:not([dir=auto])')) {
    if ([...view.childNodes].some(node => node.nodeType === Node.TEXT_NODE)) {
      faults.push(`bare string: in ${getName(view)}`);
    }
  }
  if (texts.length === 0) {
    faults.push('blank screen');
  }
  return faults;
}
