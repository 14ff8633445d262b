/* Draws these controls as a phone does, where react-native-web differs. */
div:has(> input[role="switch"]) > div:nth-child(2) {
  background-color: white !important;
}

textarea {
  field-sizing: content;
}

/* A field's frame draws its focus indicator, and a sheet's backdrop has none. */
input,
textarea,
[tabindex="-1"] {
  outline: none;
}
