:root {
  color-scheme: light dark;
  --header: #0b3b57;
  --primary: #0a6ebd;
  --background: #f4f7fa;
  --surface: #ffffff;
  --border: #e0e7ee;
  --text: #10202e;
  --secondary-text: #53667a;
  --primary-tint: #e5f2fc;
  --on-primary: #ffffff;
  --success: #0d6b43;
  --success-tint: #dcf6e8;
  --warning: #8a4b00;
  --warning-tint: #fff1d6;
  --danger: #b3261e;
  --danger-tint: #fde9e7;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --header: #0e2c40;
    --primary: #62b6f7;
    --background: #0b141c;
    --surface: #15222e;
    --border: #263747;
    --text: #eaf1f7;
    --secondary-text: #9db0c2;
    --primary-tint: #14324a;
    --on-primary: #06243a;
    --success: #72dba8;
    --success-tint: #10372a;
    --warning: #ffc670;
    --warning-tint: #3a2a0c;
    --danger: #ffa39b;
    --danger-tint: #451d1b;
  }
}

body {
  margin: 0;
  font: 15px/21px Inter, system-ui, sans-serif;
  color: var(--text);
  background: var(--background);
  overflow-wrap: anywhere;
}

header { padding: 8px 0; color: #ffffff; background: var(--header); }
h1 { margin: 0; font-size: 26px; line-height: 32px; }
h2 { margin: 20px 0 12px; font-size: 16px; line-height: 22px; }
p { margin: 0; }
strong { font-weight: 600; }
a { color: inherit; text-decoration: none; }
a:active, summary:active { opacity: 0.6; }
address { font-style: normal; }
svg { flex: none; }

.column { max-width: 640px; margin: 0 auto; padding: 16px; }
.card { padding: 16px; border: 1px solid var(--border); border-radius: 14px; background: var(--surface); }
.secondary { color: var(--secondary-text); }
.multiline { white-space: pre-line; }
.stack { display: grid; gap: 2px; justify-items: start; }
.stack h2, h2:first-child { margin-top: 0; }
.stack h2 { margin-bottom: 2px; }
.stack hr { width: 100%; margin: 10px 0; border: 0; border-top: 1px solid var(--border); }

.brand { display: flex; align-items: center; gap: 8px; font-weight: 600; }
.brand + h1 { margin-top: 12px; }
.icon { width: 22px; height: 22px; fill: none; stroke: currentColor; stroke-width: 1.7; stroke-linecap: round; stroke-linejoin: round; }
.tile { display: grid; flex: none; place-items: center; width: 44px; height: 44px; border-radius: 12px; }
.badge { display: inline-block; margin-top: 12px; padding: 4px 10px; border-radius: 12px; font-size: 12px; line-height: 16px; font-weight: 600; }
.button { justify-self: stretch; margin-top: 12px; padding: 15px; border-radius: 12px; font-size: 16px; line-height: 22px; font-weight: 600; color: var(--on-primary); background: var(--primary); }
.info { color: var(--primary); background: var(--primary-tint); }
.success { color: var(--success); background: var(--success-tint); }
.warning { color: var(--warning); background: var(--warning-tint); }
.danger { color: var(--danger); background: var(--danger-tint); }

.notice { display: grid; gap: 8px; justify-items: center; padding: 32px 20px; text-align: center; }
.notice h1 { font-size: 20px; line-height: 26px; }
.notice .tile { width: 88px; height: 88px; margin-bottom: 8px; border-radius: 50%; }
.notice .icon { width: 44px; height: 44px; }

.list { padding: 0 16px; }
.list > * + * { border-top: 1px solid var(--border); }
.item, summary { display: flex; align-items: center; gap: 12px; padding: 12px 0; }
.item > div, summary > strong { flex: 1; }
a.item::after, summary::after { content: ""; flex: none; width: 7px; height: 7px; margin-right: 4px; border: solid var(--secondary-text); border-width: 2px 2px 0 0; rotate: 45deg; }
summary { min-height: 24px; cursor: pointer; }
summary::-webkit-details-marker { display: none; }
summary::after { rotate: 135deg; }
details[open] summary::after { rotate: -45deg; }
details p { padding-bottom: 14px; }

dl { display: grid; gap: 12px; margin: 0; }
dd { margin: 0; white-space: nowrap; }
small { display: block; font-size: 13px; line-height: 18px; }
.row { display: flex; justify-content: space-between; gap: 16px; }
.total { font-weight: 700; }
.row + .total { padding-top: 12px; border-top: 1px solid var(--border); }

.photos { display: grid; grid-template-columns: repeat(auto-fill, minmax(120px, 1fr)); gap: 12px; width: 100%; margin-top: 12px; }
figure { margin: 0; font-size: 13px; text-align: center; }
figure img { display: block; width: 100%; aspect-ratio: 1; margin-bottom: 4px; border-radius: 12px; object-fit: cover; }

@media print {
  body, header { color: var(--text); background: none; }
  h2 { break-after: avoid; }
  .card { break-inside: avoid; }
}
