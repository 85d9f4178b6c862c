/* A phone draws no focus ring around a text input. */
input,
textarea {
  outline: none;
}
