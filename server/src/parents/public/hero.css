.hero {
  overflow: hidden;
  border-radius: 0 0 28px 28px;
  background: var(--surface);
  box-shadow: var(--card);
}
.hero + .hero {
  margin-top: 20px;
  border-radius: 28px;
}
.ground {
  margin-bottom: -28px;
  padding: 16px 0 28px;
  background: radial-gradient(var(--map-detail) 1.2px, transparent 1.6px) 0 0 / 18px 18px var(--map);
}
.calm .ground {
  background: var(--map);
}
.gone .ground {
  padding-top: 72px;
}
.ground > svg {
  display: block;
  width: 100%;
}

.pill {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: 0 16px;
  padding: 6px 6px 6px 8px;
  border-radius: 30px;
  background: var(--surface);
  box-shadow: var(--raised);
}
.pill p {
  flex: 1;
  line-height: 1.25;
}
.pill a {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 50%;
  color: inherit;
  font-size: 20px;
}
.pill a:active,
summary:active {
  background: var(--line);
}
.chip {
  width: fit-content;
  margin: 10px 16px 0;
  padding: 8px 14px 8px 12px;
  border-radius: 1.4em;
  background: var(--surface);
  box-shadow: var(--raised);
  font-variant-numeric: tabular-nums;
}
.outdated .chip {
  color: var(--muted);
}
.outdated .fleeting,
body:not(.outdated) .lasting {
  display: none;
}
.outdated .halo,
.warn + .map .halo {
  visibility: hidden;
}
.outdated .bus,
.warn + .map .bus {
  opacity: 0.6;
}

.headline {
  padding: 20px 20px 18px;
  border-radius: 28px 28px 0 0;
  background: var(--brand);
  color: var(--on-brand);
}
.hero:not(.calm) h2 {
  font-size: 2rem;
}
.headline p,
.translation p {
  margin-top: 4px;
  font-size: 1rem;
  text-wrap: pretty;
}
.translation {
  padding: 20px 20px 24px;
}

.rides li {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  padding: 16px 20px 16px 38px;
}
.rides li + li {
  border-top: 1px solid var(--line);
}
.rides li::before {
  content: '';
  position: absolute;
  top: 18px;
  bottom: 18px;
  left: 20px;
  width: 6px;
  border-radius: 3px;
  background: var(--tone);
}
.rides p {
  flex: auto;
}
.rides strong {
  font-size: 1.125rem;
}

.map polyline {
  fill: none;
  stroke: var(--route);
  stroke-width: 7;
}
.map .casing {
  stroke: var(--surface);
  stroke-width: 13;
}
.stops {
  fill: #fff;
  stroke: var(--route);
  stroke-width: 3.5;
}
.passed {
  fill: var(--line);
  stroke: var(--outline);
}
.pin {
  fill: var(--brand);
  stroke: var(--on-brand);
  stroke-width: 2;
}
.child {
  fill: var(--on-brand);
  stroke: none;
}
.bus {
  fill: none;
  stroke: #fff;
  stroke-width: 3;
}
.bus circle {
  fill: var(--on-brand);
}
.bus .halo {
  fill: var(--route);
  stroke: none;
  opacity: 0.22;
}
.ruler {
  fill: var(--muted);
  font-size: 12px;
}
.ruler path {
  fill: none;
  stroke: var(--muted);
  stroke-width: 1.5;
}

.far {
  fill: var(--map-detail);
}
.windows {
  stroke: var(--map);
  stroke-width: 7;
  stroke-dasharray: 6 5;
  stroke-linecap: butt;
}
.pole {
  stroke: var(--outline);
  stroke-width: 3;
}
.tree {
  fill: var(--tree);
}
.sign {
  fill: #fff;
  stroke: var(--route);
  stroke-width: 6;
}
.body {
  fill: var(--brand);
}
.trim,
.stripe {
  fill: var(--on-brand);
  stroke: var(--on-brand);
  stroke-width: 3;
  stroke-linecap: butt;
}
.lamp {
  fill: #fff;
}
.wheel {
  fill: #fff;
  stroke: #39466a;
  stroke-width: 8;
}
