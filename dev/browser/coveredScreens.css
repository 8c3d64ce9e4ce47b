/*
 * On a tablet, a screen under another keeps its layout. React Navigation's web stack gives it
 * `display: none`, so FlashList would measure its rows at 0 px and then render all of them or none.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
