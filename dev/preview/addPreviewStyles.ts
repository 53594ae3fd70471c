/** Makes a multiline input grow with its text. */
const INPUT_GROWTH_RULE = 'textarea { field-sizing: content; }';

/** Reanimated hides an entering view for one frame, and a browser cannot focus a hidden input. */
const DIALOG_FOCUS_RULE = `
  [style*="visibility: hidden"]:has([role="dialog"]) {
    visibility: visible !important;
    opacity: 0;
  }`;

/** Makes inputs behave as they do on a phone. */
export function addPreviewStyles(): void {
  const style = document.createElement('style');
  style.textContent = INPUT_GROWTH_RULE + DIALOG_FOCUS_RULE;
  document.head.append(style);
}
