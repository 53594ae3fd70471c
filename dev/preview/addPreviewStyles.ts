/** Makes a multiline input grow with its text. */
const INPUT_GROWTH_RULE = 'textarea { field-sizing: content; }';

/** Reanimated hides an entering view for one frame, and a browser cannot focus a hidden input. */
const DIALOG_FOCUS_RULE = `
  [style*="visibility: hidden"]:has([role="dialog"]) {
    visibility: visible !important;
    opacity: 0;
  }`;

/**
 * The stack gives a covered screen `display: none` only in a browser. Its rows would then measure 0,
 * and FlashList would mount thousands of them to fill the list.
 */
const COVERED_SCREEN_RULE = `
  [aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    visibility: hidden;
  }`;

/** Makes inputs and covered screens behave as they do on a phone. */
export function addPreviewStyles(): void {
  const style = document.createElement('style');
  style.textContent = INPUT_GROWTH_RULE + DIALOG_FOCUS_RULE + COVERED_SCREEN_RULE;
  document.head.append(style);
}
