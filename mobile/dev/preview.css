/* Multiline inputs grow with their text, as they do on a phone. */
textarea {
  field-sizing: content;
}

input:focus,
textarea:focus {
  outline: none;
}

input {
  min-width: 0;
}

/* react-native-web draws a small switch with a teal thumb. These rules give it a phone's shape. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']:disabled) {
  opacity: 0.4;
}

div:has(> input[role='switch']) > div:nth-child(1) {
  height: 100%;
  border-radius: 16px !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  width: 27px !important;
  height: 27px !important;
  margin-top: 2px;
  margin-left: 2px !important;
  background-color: Canvas !important;
  box-shadow: none;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
  margin-left: -29px !important;
}
