/** Texts of the top layer that spill out of what holds them. An ellipsis and a scroll are not spills. */
export function spoiltText(page) {
  return page.evaluate(() => {
    const layer = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
    const texts = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
    const SLACK = 3;

    function spills(text) {
      const range = document.createRange();
      range.selectNodeContents(text);
      const block = text.parentElement.closest(':not(span)');
      const own = getComputedStyle(block);
      const isShortened = own.textOverflow === 'ellipsis';
      const ink = (isShortened ? block : range).getBoundingClientRect();
      // A space at the end of a line hangs outside it.
      const sideSlack = SLACK + parseFloat(own.fontSize) / 3;
      if (ink.width === 0) return true;
      for (let holder = text.parentElement; holder; holder = holder.parentElement) {
        const { overflowX, overflowY, display, position } = getComputedStyle(holder);
        if (display === 'contents' || display === 'inline') continue;
        const box = holder.getBoundingClientRect();
        const across = Math.max(box.left - ink.left, ink.right - box.right) > sideSlack;
        const down = Math.max(box.top - ink.top, ink.bottom - box.bottom) > SLACK;
        if (overflowX === 'auto' || overflowY === 'auto') return overflowX !== 'auto' && across;
        if (across || down || position === 'fixed') return across || down;
      }
      return false;
    }

    const spoilt = [];
    for (let text = texts.nextNode(); text; text = texts.nextNode()) {
      const { parentElement, textContent } = text;
      const isShown = parentElement.checkVisibility({
        opacityProperty: true,
        visibilityProperty: true,
      });
      const isApart = parentElement.closest(
        'textarea, [aria-hidden=true], [inert], [data-testid=canvas]',
      );
      if (textContent.trim() && isShown && !isApart && spills(text)) spoilt.push(textContent);
    }
    return spoilt;
  });
}
