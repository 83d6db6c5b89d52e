import { expect, type Page } from '@playwright/test';

/** Runs in the page. Lists visible text that overflows its box or breaks inside a word. */
const findTextDefects = (): string[] => {
  const TOLERANCE = 1.5;
  /** Longer tokens, such as addresses and file names, may break anywhere. */
  const WORD_PATTERN = /(?<![^\s-])[^\s@-]{2,16}(?![^\s-])/g;
  const ICON_PATTERN = /^\p{Private_Use}$/u;
  const range = document.createRange();

  const getLineRects = (node: Text, start = 0, end = node.length) => {
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()];
  };

  const hasVisibleEdge = (style: CSSStyleDeclaration) =>
    style.backgroundColor !== 'rgba(0, 0, 0, 0)' || style.overflow !== 'visible';

  /** The area that text may occupy: inside each box around it, up to a scroll container. */
  const getBounds = (element: Element) => {
    const bounds = { left: -Infinity, right: Infinity, top: -Infinity, bottom: Infinity };
    let scrollsX = false;
    let scrollsY = false;
    for (let box: Element | null = element; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      scrollsX ||= style.overflowX === 'auto';
      scrollsY ||= style.overflowY === 'auto';
      if (!hasVisibleEdge(style)) continue;
      const { left, right, top, bottom } = box.getBoundingClientRect();
      if (!scrollsX) bounds.left = Math.max(bounds.left, left - TOLERANCE);
      if (!scrollsX) bounds.right = Math.min(bounds.right, right + TOLERANCE);
      if (!scrollsY) bounds.top = Math.max(bounds.top, top);
      if (!scrollsY) bounds.bottom = Math.min(bounds.bottom, bottom);
    }
    return bounds;
  };

  const describeDefect = (node: Text, element: HTMLElement): string | undefined => {
    const { textOverflow, webkitLineClamp } = getComputedStyle(element);
    // `numberOfLines` may shorten a preview, but not a one-word label.
    if (textOverflow === 'ellipsis' || webkitLineClamp !== 'none') {
      const isTruncated = element.scrollWidth > element.clientWidth;
      return isTruncated && !node.data.includes(' ') ? 'is truncated' : undefined;
    }

    const { left, right, top, bottom } = getBounds(element);
    for (const { 0: word, index } of node.data.matchAll(/\S+/g)) {
      const isOutside = getLineRects(node, index, index + word.length).some((rect) => {
        // A line's rectangle is taller than its glyphs.
        const leading = rect.height / 4;
        const overflowsY = rect.top + leading < top || rect.bottom - leading > bottom;
        return overflowsY || rect.left < left || rect.right > right;
      });
      if (isOutside) return `overflows at "${word}"`;
    }
    for (const { 0: word, index } of node.data.matchAll(WORD_PATTERN)) {
      const lineTops = getLineRects(node, index, index + word.length).map((rect) => rect.top);
      if (new Set(lineTops).size > 1) return `breaks inside "${word}"`;
    }
    return undefined;
  };

  const defects: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node instanceof Text; node = walker.nextNode()) {
    // react-native-web sets `dir` on the outermost element of a Text.
    const element = node.parentElement?.closest<HTMLElement>('[dir]');
    if (!element?.checkVisibility({ visibilityProperty: true, opacityProperty: true })) continue;
    if (ICON_PATTERN.test(node.data)) continue;
    const isVisuallyHidden = element.offsetWidth === 1 && element.offsetHeight === 1;
    const defect = isVisuallyHidden ? undefined : describeDefect(node, element);
    if (defect) defects.push(`"${node.data}" ${defect}`);
  }
  return defects;
};

/** Runs in the page. A date or time input hides its text when it is below its natural width. */
const findClippedDateInputs = (): string[] => {
  const inputs = document.querySelectorAll<HTMLElement>('[type="date"], [type="time"]');
  return [...inputs].flatMap((input) => {
    const { offsetWidth } = input;
    const { width } = input.style;
    input.style.width = 'auto';
    // The natural width includes a margin of about 1 em before the picker's icon.
    const minWidth = input.offsetWidth - parseFloat(getComputedStyle(input).fontSize);
    input.style.width = width;
    return offsetWidth < minWidth ? [`"${input.ariaLabel}" is narrower than ${minWidth}`] : [];
  });
};

/** Runs in the page. Links inside a sentence are exempt, as they are in WCAG. */
const findSmallTargets = (): string[] => {
  const MIN_SIZE = 44;
  const controls = document.querySelectorAll<HTMLElement>(
    'a, button, input, select, textarea, [role][tabindex="0"]',
  );
  return [...controls]
    .filter((control) => control.checkVisibility({ visibilityProperty: true }))
    .filter((control) => control.role !== 'presentation')
    .filter((control) => getComputedStyle(control).display !== 'inline')
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < MIN_SIZE)
    .map(
      ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
        `"${ariaLabel ?? textContent}" is ${offsetWidth} by ${offsetHeight}`,
    );
};

export const expectNoClippedText = async (page: Page): Promise<void> => {
  const defects = [
    ...(await page.evaluate(findTextDefects)),
    ...(await page.evaluate(findClippedDateInputs)),
  ];
  expect(defects, `Clipped text at ${page.url()}`).toEqual([]);
};

export const expectNoSmallTargets = async (page: Page): Promise<void> =>
  expect(await page.evaluate(findSmallTargets), `Small targets at ${page.url()}`).toEqual([]);
