:root {
  --brand: #ffc72c;
  --on-brand: #14213d;
  --brand-soft: #fff3d1;
  --route: #1f6fe0;
  --ink: #14213d;
  --muted: #535e73;
  --ground: #f2f3f5;
  --surface: #fff;
  --line: #e1e4ea;
  --outline: #838ca0;
  --map: #e6edf3;
  --map-detail: #ccd8e4;
  --tree: #8fcf9f;
  --card: 0 1px 3px #14213d14;
  --raised: 0 2px 8px #14213d2e;
}
.good {
  --tone: #116b3e;
  --fill: #dff4e8;
}
.warn {
  --tone: #8a4b00;
  --fill: #ffebcc;
}
.danger {
  --tone: #b3261e;
  --fill: #fde7e5;
}
.info {
  --tone: #1b55b8;
  --fill: #e3edff;
}
.neutral {
  --tone: #535e73;
  --fill: #e8eaef;
}

@media (prefers-color-scheme: dark) {
  :root {
    --brand-soft: #38341f;
    --ink: #f2f4f8;
    --muted: #a9b3c7;
    --ground: #0c1426;
    --surface: #18233b;
    --line: #2a3754;
    --outline: #7482a0;
    --map: #111c33;
    --map-detail: #263553;
    --tree: #27664f;
    --card: 0 1px 3px #0000004d;
    --raised: 0 0 0 1px #2a3754, 0 2px 8px #00000080;
  }
  .good {
    --tone: #6fd6a0;
    --fill: #143a32;
  }
  .warn {
    --tone: #ffbe6b;
    --fill: #40301a;
  }
  .danger {
    --tone: #ff9c94;
    --fill: #48222b;
  }
  .info {
    --tone: #96bbff;
    --fill: #1c3360;
  }
  .neutral {
    --tone: #b4bdd0;
    --fill: #283450;
  }
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 3px solid var(--route);
  outline-offset: 2px;
}

body {
  max-width: 560px;
  margin: auto;
  background: var(--ground);
  color: var(--ink);
  font:
    1.0625rem/1.45 Pretendard,
    -apple-system,
    'Apple SD Gothic Neo',
    'Noto Sans KR',
    'Noto Sans CJK KR',
    sans-serif;
  word-break: keep-all;
  overflow-wrap: anywhere;
}
h1,
h2 {
  font-size: 1.375rem;
  font-weight: 800;
  line-height: 1.25;
  letter-spacing: -0.02em;
}
ul,
ol {
  list-style: none;
}
small {
  display: block;
  color: var(--muted);
  font-size: 0.875rem;
}

.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
svg {
  stroke-linecap: round;
  stroke-linejoin: round;
}
.icon {
  flex: none;
  width: 1.2em;
  height: 1.2em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2.2;
}
.circle {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--fill);
  color: var(--tone);
  font-size: 20px;
  font-weight: 800;
  line-height: 1;
  text-size-adjust: 100%;
}
.route {
  --fill: var(--route);
  --tone: #fff;
}
.brand {
  --fill: var(--brand);
  --tone: var(--on-brand);
}
.tag,
.chip,
.banner {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--tone);
  font-size: 0.875rem;
  font-weight: 600;
}
.tag {
  padding: 5px 12px 5px 9px;
  border-radius: 1.2em;
  background: var(--fill);
}
.banner {
  gap: 8px;
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--fill);
  font-size: 1rem;
}
#offline {
  position: sticky;
  z-index: 1;
  top: 0;
  border-radius: 0;
}

.part {
  display: grid;
  gap: 12px;
  margin: 28px 16px 0;
}
.part h2 {
  padding: 0 4px;
}
.card {
  border-radius: 20px;
  background: var(--surface);
  box-shadow: var(--card);
}
.empty {
  padding: 24px;
  color: var(--muted);
  text-align: center;
  text-wrap: balance;
}

footer {
  padding: 28px 20px 40px;
  color: var(--muted);
  font-size: 0.875rem;
  text-align: center;
  text-wrap: balance;
}
footer .icon {
  margin-right: 4px;
  vertical-align: -0.22em;
}
footer strong {
  display: block;
  margin-top: 8px;
  font-size: 1.125rem;
  font-weight: 800;
}
