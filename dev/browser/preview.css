/* A device detaches inactive tabs. In a browser they stay behind the active one and take focus. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}
