/* A device detaches inactive tabs. In a browser they stay behind the active one and take focus. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}

/* In a browser, aria-hidden leaves the panel's controls reachable with the Tab key. */
[data-testid='covered-panel'] {
  visibility: hidden;
}

/* The text size that simulatedFontScale.ts calculates. */
.scaled-fonts [style*='--font-size'] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}
