/* For the browser only. The colours are the theme's backgrounds, so that the page does not flash while it loads. */
body {
  margin: 0;
  background: #fffbfe;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #1c1b1f;
  }
}

/* A field grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

* {
  scrollbar-width: thin;
  scrollbar-color: gray transparent;
}
