/* react-native-web ignores `thumbColor` while a Switch is on, which a phone does not. */
div:has(+ input[role='switch']:checked) {
  background-color: white !important;
}
