@font-face {
  font-family: BricolageGrotesque-Regular;
  src: url('../../assets/fonts/BricolageGrotesque-Regular.ttf');
}

@font-face {
  font-family: BricolageGrotesque-Medium;
  src: url('../../assets/fonts/BricolageGrotesque-Medium.ttf');
}

@font-face {
  font-family: BricolageGrotesque-SemiBold;
  src: url('../../assets/fonts/BricolageGrotesque-SemiBold.ttf');
}

@font-face {
  font-family: BricolageGrotesque-Bold;
  src: url('../../assets/fonts/BricolageGrotesque-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
}

/* A phone draws no permanent scroll bar, and no focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A multiline input on a phone starts with one line and grows with its text. */
textarea {
  field-sizing: content;
}

/* Desktop browsers have no safe area. The app measures the element that asks for one. */
[style*='env(safe-area-inset-top)'] {
  padding: 47px 0 34px !important;
}
