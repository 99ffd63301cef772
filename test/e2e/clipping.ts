/* eslint-env browser */

function findClippedText() {
  const SLACK = 1.5;
  const AXES = [
    ['overflowX', 'left', 'right'],
    ['overflowY', 'top', 'bottom'],
  ];

  /** True if the text runs out of a card, a button or the screen, where no scrolling reaches it. */
  function spills(text, [overflow, start, end]) {
    const own = text.getBoundingClientRect();
    for (let box = text.parentElement; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      if (/auto|scroll/.test(style[overflow])) {
        return false;
      }
      const edges = box.getBoundingClientRect();
      if (
        (style[overflow] !== 'visible' ||
          style.backgroundColor !== 'rgba(0, 0, 0, 0)') &&
        (own[start] < edges[start] - SLACK || own[end] > edges[end] + SLACK)
      ) {
        return true;
      }
      if (style.position === 'absolute') {
        return false;
      }
    }
  }

  /** Handles and addresses may break anywhere, so only plain words and numbers count. */
  function breaksAWord(text) {
    const range = document.createRange();
    const { bottom } = text.getBoundingClientRect();
    return [...text.childNodes].some(node =>
      [...(node.nodeValue ?? '').matchAll(/(?<!\S)[\w,]{2,14}(?!\S)/g)].some(
        ({ index, 0: word }) => {
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const tops = [...range.getClientRects()].map(line => line.top);
          return new Set(tops).size > 1 && Math.max(...tops) < bottom - SLACK;
        },
      ),
    );
  }

  return [...document.querySelectorAll('div[dir="auto"]')]
    .filter(
      text =>
        text.textContent &&
        text.checkVisibility({ visibilityProperty: true }) &&
        !text.closest('[aria-hidden="true"]'),
    )
    .flatMap(text => {
      const fault =
        (AXES.some(axis => spills(text, axis)) && 'clipped text') ||
        (breaksAWord(text) && 'broken word');
      return fault ? `${fault}: “${text.textContent.slice(0, 60)}”` : [];
    });
}

/** Text that is cut off, or squeezed until a word breaks. An ellipsis is a choice, and passes. */
export function clippedText(page) {
  return page.evaluate(findClippedText);
}
