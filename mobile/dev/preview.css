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
