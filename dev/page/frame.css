.handset {
  width: 378px;
}
.frame {
  position: relative;
  display: flex;
  flex-direction: column;
  height: clamp(650px, 100vh - 70px, 840px);
  border: 9px solid #10182b;
  border-radius: 40px;
  overflow: hidden;
  background: #10182b;
  box-shadow: 0 12px 32px #14213d40;
}
.frame iframe {
  flex: 1;
  width: 100%;
  border: 0;
  background: var(--yellow);
}
.status {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 26px;
  padding: 0 18px 4px;
  color: #fff;
  font-size: 12px;
}
.service:not(:empty) {
  padding: 1px 10px;
  border-radius: 16px;
  background: var(--yellow);
  color: var(--navy);
}
.cover {
  position: absolute;
  inset: 26px 0 0;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 16px;
  border: 0;
  background: linear-gradient(#10182b, #2a3d6b);
  color: #fff;
}
.cover time {
  font-size: 64px;
}
.cover .service:not(:empty) {
  padding: 14px 18px;
}
.cover small {
  color: #c5cde0;
}
.cover img {
  width: 72px;
  border-radius: 18px;
}
.banner {
  position: absolute;
  inset: 32px 8px auto;
  display: grid;
  padding: 12px 16px;
  border: 0;
  border-radius: 18px;
  background: var(--navy);
  color: #fff;
  text-align: left;
  box-shadow: 0 6px 20px #0006;
}
.spoken {
  padding-top: 6px;
  overflow: hidden;
  color: var(--muted);
  font-size: 12px;
  text-align: center;
  text-overflow: ellipsis;
  white-space: nowrap;
}

@media (width >= 1420px) {
  .handset {
    width: 408px;
  }
}
