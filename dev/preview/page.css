@font-face {
  font-family: Inter-Regular;
  src: url('/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('/fonts/Inter-ExtraBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  font-family: Inter-Regular, sans-serif;
}

.loading {
  margin: auto;
  color: #65657e;
}

.date-input {
  padding: 14px;
  border: 1px solid #8a8aa3;
  border-radius: 10px;
  font: 16px Inter-Medium;
}
