@import 'frame.css';

@font-face {
  font-family: Pretendard;
  src: url('fonts/Pretendard-Regular.otf');
}
@font-face {
  font-family: Pretendard;
  font-weight: 700;
  src: url('fonts/Pretendard-SemiBold.otf');
}

:root {
  --yellow: #ffc72c;
  --navy: #14213d;
  --muted: #535e73;
  --line: #d9dde5;
}
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  display: flex;
  min-height: 100vh;
  background: #e7eaf0;
  color: var(--navy);
  font:
    14px/1.4 Pretendard,
    sans-serif;
}
button,
select {
  color: inherit;
  font: inherit;
  cursor: pointer;
}
h2 {
  margin-bottom: 6px;
  color: var(--muted);
  font-size: 13px;
}
small,
.note {
  color: var(--muted);
  font-size: 12px;
}
main {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  justify-content: center;
  gap: 16px;
  padding: 14px 16px 0;
}

.panel {
  display: grid;
  flex: none;
  align-content: start;
  gap: 16px;
  width: 252px;
  padding: 16px;
  background: #fff;
}
.panel header {
  display: flex;
  align-items: center;
  gap: 10px;
}
.panel img {
  width: 36px;
  border-radius: 10px;
}
.panel h1 {
  font-size: 20px;
}
.panel button {
  display: grid;
  width: 100%;
  padding: 7px 12px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: #fff;
}
.panel button:hover {
  border-color: var(--navy);
}
.panel button:disabled {
  opacity: 0.6;
  cursor: progress;
}
.panel .main {
  padding: 14px;
  border-color: var(--yellow);
  border-radius: 99px;
  background: var(--yellow);
  font-size: 17px;
  font-weight: 700;
}
#logins {
  display: grid;
  gap: 6px;
}
#logins button {
  text-align: left;
}

form label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
  min-height: 34px;
  cursor: pointer;
}
form select {
  padding: 3px 0;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: #fff;
  font-size: 13px;
}
form button,
summary {
  margin-top: 8px;
  cursor: pointer;
}
[role='switch'] {
  flex: none;
  width: 36px;
  height: 20px;
  border-radius: 10px;
  background: radial-gradient(circle, #fff 7px, transparent 8px) left / 20px no-repeat #838ca0;
  transition: background 0.15s;
  appearance: none;
  cursor: pointer;
}
[role='switch']:checked {
  background-color: var(--navy);
  background-position: right;
}
.segments {
  display: flex;
  margin-bottom: 6px;
  padding: 3px;
  border: 0;
  border-radius: 12px;
  background: #eef0f4;
}
.segments label {
  position: relative;
  flex: 1;
  justify-content: center;
  border-radius: 9px;
}
.segments input {
  position: absolute;
  inset: 0;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}
.segments label:has(:checked) {
  background: var(--navy);
  color: #fff;
}

.inbox {
  flex: 1;
  min-width: 190px;
  max-width: 380px;
}
#texts {
  display: grid;
  align-content: start;
  gap: 8px;
  max-height: calc(100vh - 56px);
  padding: 0;
  overflow-y: auto;
  list-style: none;
}
#texts:empty::before {
  padding: 28px 16px;
  border: 2px dashed #b8bfcd;
  border-radius: 16px;
  color: var(--muted);
  text-align: center;
  content: 'Start a trip, and the texts arrive here.';
}
#texts li {
  padding: 10px 14px;
  border-radius: 4px 18px 18px;
  background: #fff;
  white-space: pre-line;
  overflow-wrap: anywhere;
  animation: arrive 1.5s;
}
#texts small {
  display: block;
}
#texts a {
  color: #1b55b8;
  font-size: 12px;
}
@keyframes arrive {
  from {
    background: var(--yellow);
  }
}

@media (width < 700px) {
  body {
    flex-direction: column;
  }
  .panel {
    width: auto;
  }
}
