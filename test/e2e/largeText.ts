/* eslint-env browser */

function scaleTextInPage(fontScale) {
  Object.assign(window, { fontScale });
  const scaled = new WeakSet();

  /** react-native-web drops the props that limit scaling, so they are read from React. */
  function limitOf(element) {
    const key = Object.keys(element).find(name => /^__reactFiber/.test(name));
    for (let fiber = element[key]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } =
        fiber.memoizedProps ?? {};
      if (allowFontScaling === false || maxFontSizeMultiplier) {
        return allowFontScaling === false ? 1 : maxFontSizeMultiplier;
      }
    }
    return 'infinity';
  }

  new MutationObserver(() => {
    const fresh = [
      ...document.querySelectorAll('#root :is([dir="auto"], span)'),
    ].filter(element => !scaled.has(element));
    if (fresh.length === 0) {
      return;
    }
    const { style } = document.documentElement;
    style.setProperty('--font-scale', '1');
    fresh
      .map(element => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      })
      .forEach(({ element, ...sizes }) => {
        scaled.add(element);
        const factor = `min(var(--font-scale), ${limitOf(element)})`;
        for (const [name, size] of Object.entries(sizes)) {
          element.style[name] = `calc(${size} * ${factor})`;
        }
      });
    style.setProperty('--font-scale', window.fontScale);
  }).observe(document, { childList: true, subtree: true });

  // On a phone, text in a row gives way only when its style says so.
  const asOnPhone = new CSSStyleSheet();
  asOnPhone.replaceSync(
    ':where(div[dir="auto"]) { flex-shrink: 0; min-width: 0; max-width: 100% }',
  );
  document.adoptedStyleSheets = [asOnPhone];
}

/** A browser has no text size setting. Called before the page loads, this does what a phone's does. */
export async function enlargeText(page, fontScale) {
  await page.addInitScript(scaleTextInPage, fontScale);
  await page.route('**/assets/*.js', async route => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(
      'fontScale:1',
      'fontScale:window.fontScale',
    );
    await route.fulfill({ response, body });
  });
}
