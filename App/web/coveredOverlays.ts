/** React Native for Web takes the dialog's role from a covered overlay, yet leaves it to screen readers. */
export function hideCoveredOverlays(): void {
  new MutationObserver(changes => {
    for (const { target } of changes) {
      if (target instanceof Element && target.ariaModal) {
        target.ariaHidden = target.role ? null : 'true';
      }
    }
  }).observe(document.body, { subtree: true, attributeFilter: ['role'] });
}
