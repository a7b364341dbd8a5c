/** The words on a page that are split over two lines or run off its side. An id may be longer than any line. */
export const brokenTextOn = (page) =>
  page
    .getByRole('main')
    .locator('..')
    .evaluate((screen) => {
      function mayRunOn(element) {
        const { overflowX, textOverflow } = getComputedStyle(element);
        return (
          overflowX === 'auto' ||
          textOverflow === 'ellipsis' ||
          (element !== screen && mayRunOn(element.parentElement))
        );
      }
      const broken = [];
      const texts = document.createTreeWalker(screen, NodeFilter.SHOW_TEXT);
      for (let node; (node = texts.nextNode());) {
        if (node.parentElement.closest('[aria-hidden=true], [role=group]') || mayRunOn(node.parentElement))
          continue;
        for (const { 0: word, index } of node.data.matchAll(/[\p{L}\d][\p{L}\d.,]+/gu)) {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const pieces = [...range.getClientRects()].filter(({ width }) => width > 0);
          if (pieces.some(({ top, right }) => top !== pieces[0].top || right > innerWidth)) broken.push(word);
        }
      }
      return broken.filter((word) => word.length < 25);
    });
