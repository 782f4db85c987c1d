@font-face {
  font-family: 'BricolageGrotesque-Regular';
  src: url('../assets/fonts/BricolageGrotesque-Regular.ttf');
}

@font-face {
  font-family: 'BricolageGrotesque-SemiBold';
  src: url('../assets/fonts/BricolageGrotesque-SemiBold.ttf');
}

@font-face {
  font-family: 'BricolageGrotesque-Bold';
  src: url('../assets/fonts/BricolageGrotesque-Bold.ttf');
}

@font-face {
  font-family: 'BricolageGrotesque-ExtraBold';
  src: url('../assets/fonts/BricolageGrotesque-ExtraBold.ttf');
}

@font-face {
  font-family: 'JetBrainsMono-Medium';
  src: url('../assets/fonts/JetBrainsMono-Medium.ttf');
}

@font-face {
  font-family: 'JetBrainsMono-Bold';
  src: url('../assets/fonts/JetBrainsMono-Bold.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#app:not(:empty) {
  display: flex;
  height: 100%;
  user-select: none;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}
