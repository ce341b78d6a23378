import type { Page } from 'playwright-core';

const texts = (page: Page) => page.getByRole('main').locator('[dir=auto]').filter({ visible: true });

/** Text that runs off the side of the screen or out of its own box. */
function clippedText(page: Page) {
  return texts(page).evaluateAll((all) =>
    all
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        const overflows = !text.matches('input, textarea') && text.scrollWidth > text.clientWidth + 2;
        return left < -1 || right > window.innerWidth + 1 || overflows;
      })
      .map((text) => `clipped: ${text.textContent}`),
  );
}

/** Everyday words that are split over two lines or printed over another word. */
function spoiltWords(page: Page) {
  return texts(page).evaluateAll((all) => {
    const scrollerOf = (element) =>
      element &&
      (getComputedStyle(element).overflowY === 'auto' ? element : scrollerOf(element.parentElement));
    const words = all.flatMap((text) =>
      [...text.childNodes]
        .filter((node) => node.nodeType === Node.TEXT_NODE && !text.matches('textarea'))
        .flatMap((node) =>
          [...node.textContent.matchAll(/\b(?:[a-z]{2,12}|\d[\d.]*)\b/gi)].map(({ 0: word, index }) => {
            const range = new Range();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            return {
              word,
              text,
              scroller: scrollerOf(text),
              lines: [...range.getClientRects()].filter(({ width }) => width > 0),
            };
          }),
        ),
    );
    const overlap = (a, b) =>
      Math.min(a.right, b.right) - Math.max(a.left, b.left) > 2 &&
      Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > Math.min(a.height, b.height) / 2;
    const drawn = words.filter(({ lines }) => lines.length > 0);
    return drawn.flatMap((a, index) => [
      ...(a.lines.length > 1 ? [`split: "${a.word}" in "${a.text.textContent.slice(0, 60)}"`] : []),
      ...drawn
        .slice(index + 1)
        .filter((b) => a.text !== b.text && a.scroller === b.scroller && overlap(a.lines[0], b.lines[0]))
        .map((b) => `overlap: "${a.word}" and "${b.word}"`),
    ]);
  });
}

export const textLayoutProblems = async (page: Page) => [
  ...(await clippedText(page)),
  ...(await spoiltWords(page)),
];

/** Enlarges text as a phone set to 200% does. The web build drops each Text's own cap, so it is read from React. */
export function doubleTextSize(page: Page) {
  return texts(page).evaluateAll((all) => {
    function scaleOf(text) {
      let owner = text[Object.keys(text).find((key) => key.startsWith('__reactFiber'))].return;
      for (; typeof owner.type !== 'string'; owner = owner.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = owner.memoizedProps;
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(2, maxFontSizeMultiplier);
      }
      return 2;
    }
    const enlarged = all.map((text) => {
      const { fontSize, lineHeight } = getComputedStyle(text);
      const scaled = (px: string) => `${parseFloat(px) * scaleOf(text)}px`;
      return { fontSize: scaled(fontSize), lineHeight: scaled(lineHeight) };
    });
    all.forEach((text, index) => Object.assign(text.style, enlarged[index]));
  });
}
