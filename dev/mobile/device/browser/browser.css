/* Draws two controls as a phone does, where react-native-web differs. */
div:has(> input[role="switch"]) > div:nth-child(2) {
  background-color: white !important;
}

textarea {
  field-sizing: content;
}
