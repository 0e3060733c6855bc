/**
 * Marks each navigation header for public/preview.css. A `:has()` selector would find them too, but
 * it slows every style calculation enough to distort the screen timings.
 */
export function markHeaders(): void {
  new MutationObserver(() => {
    document
      .querySelectorAll("[role='heading'][aria-level='1']")
      .forEach(title => title.parentElement?.parentElement?.toggleAttribute('data-header', true));
  }).observe(document.body, { childList: true, subtree: true });
}
