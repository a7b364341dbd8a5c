/** What the app relies on in a card adapter. `card` is one that the processor's sandbox accepts. */
export function cardTokensContract(name, cards, card) {
  describe(name, () => {
    test('turns a card into a token that gives none of it away', async () => {
      const token = await cards.tokenize(card);
      expect(token).toMatch(/^.{1,8192}$/);
      expect(token).not.toContain(card.number);
      expect(token).not.toContain(card.holder);
    });

    test('says whether Apple Pay is there', async () => {
      expect([true, false]).toContain(await cards.hasApplePay());
    });
  });
}

/** What the app relies on in a push adapter. `tap` makes the device receive and tap a push with a path. */
export function devicePushContract(name, push, tap) {
  describe(name, () => {
    test('keeps its token until it unregisters, and then has another', async () => {
      const token = await push.register();
      expect(await push.register()).toBe(token);
      await push.unregister();
      expect(await push.register()).not.toBe(token);
    });

    test('hands over the tap that launched the app, once, and then later taps', async () => {
      const opened = [];
      await tap('/trips/first');
      push.handleTaps((path) => opened.push(path))();
      const stop = push.handleTaps((path) => opened.push(path));
      await tap('/inbox/second');
      stop();
      expect(opened).toEqual(['/trips/first', '/inbox/second']);
    });
  });
}
