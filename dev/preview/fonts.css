@font-face {
  font-family: BeVietnamPro-Regular;
  src: url('../../app/Assets/Fonts/BeVietnamPro-Regular.ttf');
}

@font-face {
  font-family: BeVietnamPro-Medium;
  src: url('../../app/Assets/Fonts/BeVietnamPro-Medium.ttf');
}

@font-face {
  font-family: BeVietnamPro-SemiBold;
  src: url('../../app/Assets/Fonts/BeVietnamPro-SemiBold.ttf');
}

@font-face {
  font-family: BeVietnamPro-Bold;
  src: url('../../app/Assets/Fonts/BeVietnamPro-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
