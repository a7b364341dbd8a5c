body {
  margin: 0;
  padding: 12px;
  background: #e8e9eb;
}

section {
  position: relative;
  max-width: 820px;
  margin: 0 auto 12px;
  box-shadow: 0 1px 4px rgb(0 0 0 / 25%);
}

img {
  display: block;
  width: 100%;
}

.transcript {
  position: absolute;
  top: 0;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.loading {
  width: 28px;
  height: 28px;
  margin: 40vh auto 0;
  border: 3px solid #80858c;
  border-right-color: transparent;
  border-radius: 50%;
  animation: turn 1s linear infinite;
}

@keyframes turn {
  to {
    transform: rotate(1turn);
  }
}

@media (prefers-color-scheme: dark) {
  body {
    background: #1c1d20;
  }
}
