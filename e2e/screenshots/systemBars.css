/* Draws a phone's notch and home indicator over a screenshot, which shows content that they would cover. */
body::before,
body::after {
  content: "";
  position: fixed;
  left: 50%;
  z-index: 100000;
  translate: -50%;
}

body::before {
  top: 0;
  width: 162px;
  height: 33px;
  border-radius: 0 0 20px 20px;
  background: black;
}

body::after {
  bottom: 8px;
  width: 139px;
  height: 5px;
  border-radius: 3px;
  background: white;
  mix-blend-mode: difference;
}

/* Typing a code to scan makes Chromium draw focus rings, which a touch screen does not. */
:focus-visible {
  outline: none !important;
}
