/* On a phone a covered screen keeps its layout. Without one, its list would measure every ad as zero and lose its place. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
