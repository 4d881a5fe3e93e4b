@font-face {
  font-family: 'JetBrainsMono-Regular';
  src: url('../../android/app/src/main/assets/fonts/JetBrainsMono-Regular.ttf');
}

@font-face {
  font-family: 'JetBrainsMono-Medium';
  src: url('../../android/app/src/main/assets/fonts/JetBrainsMono-Medium.ttf');
}

@font-face {
  font-family: 'JetBrainsMono-Bold';
  src: url('../../android/app/src/main/assets/fonts/JetBrainsMono-Bold.ttf');
}

@font-face {
  font-family: 'PressStart2P-Regular';
  src: url('../../android/app/src/main/assets/fonts/PressStart2P-Regular.ttf');
}
