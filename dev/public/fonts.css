@font-face {
  font-family: Inter-Regular;
  src: url('/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('/inter/500Medium/Inter_500Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('/inter/600SemiBold/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('/inter/700Bold/Inter_700Bold.ttf');
}
@font-face {
  font-family: antoutline;
  src: url('/icons/antoutline.ttf');
}
