@font-face {
  font-family: Poppins-Regular;
  src: url('/src/assets/fonts/Poppins-Regular.ttf');
}
@font-face {
  font-family: Poppins-Regular;
  src: local('HiraginoSans-W3'), local('Noto Sans CJK JP');
  unicode-range: U+203B, U+2E80-2FFFF;
}
@font-face {
  font-family: Poppins-Medium;
  src: url('/src/assets/fonts/Poppins-Medium.ttf');
}
@font-face {
  font-family: Poppins-Medium;
  src: local('HiraginoSans-W4'), local('Noto Sans CJK JP');
  unicode-range: U+203B, U+2E80-2FFFF;
}
@font-face {
  font-family: Poppins-SemiBold;
  src: url('/src/assets/fonts/Poppins-SemiBold.ttf');
}
@font-face {
  font-family: Poppins-SemiBold;
  src: local('HiraginoSans-W6'), local('Noto Sans CJK JP Bold');
  unicode-range: U+203B, U+2E80-2FFFF;
}
@font-face {
  font-family: Poppins-Bold;
  src: url('/src/assets/fonts/Poppins-Bold.ttf');
}
@font-face {
  font-family: Poppins-Bold;
  src: local('HiraginoSans-W7'), local('Noto Sans CJK JP Bold');
  unicode-range: U+203B, U+2E80-2FFFF;
}

body {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 32px;
  height: 100vh;
  margin: 0;
  background: #dde3ec;
  color: #10375c;
  font: 13px/1.5 Poppins-Regular, sans-serif;
}
#phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 24px);
  overflow: hidden;
  border-radius: 36px;
  background: #10375c;
}
#app {
  display: flex;
  height: 100%;
}
#app input,
#app textarea {
  outline: none;
}
#app * {
  scrollbar-width: none;
}
#status-bar {
  position: absolute;
  top: 15px;
  left: 28px;
  color: #fff;
  font: 15px Poppins-SemiBold;
  pointer-events: none;
}
#panel {
  box-sizing: border-box;
  width: 340px;
  max-height: min(844px, 100vh - 24px);
  padding: 4px 20px 20px;
  overflow-y: auto;
  border-radius: 14px;
  background: #fff;
}
#panel h2 {
  margin: 16px 0 6px;
  font: 14px Poppins-Bold;
}
#panel label {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 8px;
  padding: 3px 0;
}
#panel button,
.system-sheet button {
  margin: 2px 6px 2px 0;
  padding: 6px 12px;
  border: 1px solid #7693b8;
  border-radius: 8px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.picker-input {
  padding: 12px;
  border: 1px solid #7693b8;
  border-radius: 8px;
  font: 18px Poppins-Medium;
}
.system-sheet {
  position: absolute;
  inset: 56px 0 0;
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 16px 16px 32px;
  border-radius: 20px 20px 0 0;
  background: #f2f2f7;
  box-shadow: 0 0 0 100vh rgb(0 0 0 / 40%);
}
.system-sheet header {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 8px;
  font-family: Poppins-SemiBold;
  overflow-wrap: anywhere;
}
.system-sheet header button {
  flex: none;
}
.system-sheet pre {
  flex: 1;
  margin: 0;
  padding: 12px;
  overflow: auto;
  background: #fff;
  font-size: 11px;
}

@media (max-width: 820px) {
  #panel {
    display: none;
  }
}
@media (max-width: 500px) {
  #phone {
    width: 100vw;
    height: 100vh;
    border-radius: 0;
  }
}

/* Gives react-native-web's small switch the size and shape of a phone's. */
#app div:has(> input[role='switch']) {
  width: 50px !important;
  height: 30px !important;
}
#app div:has(> input[role='switch']) > div:first-child {
  height: 100%;
  border-radius: 15px !important;
}
#app div:has(> input[role='switch']) > div:nth-child(2) {
  top: 2px;
  left: 2px;
  width: 26px !important;
  height: 26px !important;
  margin: 0 !important;
  background: #fff !important;
  box-shadow: none !important;
}
#app div:has(> input[role='switch']:checked) > div:nth-child(2) {
  left: 22px;
}
