/* Draws a Switch as a phone does. react-native-web's is smaller and, while on, ignores `thumbColor`. */
div:has(> input[role='switch']) {
  zoom: 1.35;
}

/* The track. */
div:has(> input[role='switch']) > div:first-child {
  height: 100%;
}

/* The thumb. */
div:has(+ input[role='switch']) {
  background-color: white !important;
  clip-path: circle(42%);
}
