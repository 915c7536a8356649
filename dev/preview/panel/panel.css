.desk {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: #dfdfeb;
  color: #373737;
  font-size: 13px;
}

.desk iframe {
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 0;
  border-radius: 36px;
  background: #fafafa;
  box-shadow: 0 20px 60px #01006233;
}

.desk aside {
  box-sizing: border-box;
  width: 310px;
  max-height: calc(100vh - 32px);
  padding: 20px;
  overflow-y: auto;
  border-radius: 20px;
  background: #fff;
}

.desk h1 {
  margin: 0;
  font: 18px Inter-Bold;
}

.desk h2 {
  margin: 18px 0 8px;
  font: 13px Inter-SemiBold;
}

.desk .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.desk :is(button, select, input[type='text']) {
  padding: 7px 10px;
  border: 0;
  border-radius: 8px;
  background: #efeff5;
  color: inherit;
  font: inherit;
}

.desk select {
  flex: 1;
  width: 0;
}

.desk input[type='text'] {
  box-sizing: border-box;
  width: 100%;
  margin-top: 6px;
}

.desk label {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 2px 0;
}

.desk select.wide {
  flex-basis: 100%;
}

.desk .notification {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
  padding: 4px 0 4px 14px;
}
