@tailwind base;
@tailwind components;
@tailwind utilities;

html {
  background-color: theme('colors.canvas');
  color-scheme: dark;
  line-break: strict;
}

/* Japanese headings and buttons wrap between phrases instead of inside a word. */
[role='heading'],
[role='button'] {
  word-break: auto-phrase;
}

:focus-visible {
  outline: 2px solid theme('colors.text');
  outline-offset: 2px;
}

input:focus-visible,
textarea:focus-visible {
  outline-offset: -1px;
}
