:root {
  color-scheme: light dark;
  --header: #0b3b57;
  --primary: #0a6ebd;
  --background: #f4f7fa;
  --surface: #ffffff;
  --border: #e0e7ee;
  --text: #10202e;
  --secondary-text: #53667a;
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
header p { font-size: 13px; opacity: 0.85; }
h1 { margin: 0; font-size: 26px; line-height: 32px; }
h2 { margin: 20px 0 12px; font-size: 16px; line-height: 22px; }
p { margin: 0; }
a { font-weight: 600; color: var(--primary); text-decoration: none; }
address { display: grid; font-style: normal; }
address a { padding-top: 12px; min-height: 32px; }

.column { max-width: 640px; margin: 0 auto; padding: 16px; }
.card { padding: 16px; border: 1px solid var(--border); border-radius: 14px; background: var(--surface); }
.secondary { color: var(--secondary-text); }
.multiline { white-space: pre-line; }
.stack { display: grid; gap: 2px; justify-items: start; }
.stack h2, h2:first-child { margin-top: 0; }
.stack h2 { margin-bottom: 2px; }
.stack hr { width: 100%; margin: 10px 0; border: 0; border-top: 1px solid var(--border); }

.list { padding: 0 16px; }
.list > * + * { border-top: 1px solid var(--border); }
.list a, summary { display: flex; justify-content: space-between; gap: 12px; padding: 14px 0; font-weight: 600; cursor: pointer; }
summary::-webkit-details-marker { display: none; }
summary::after { content: "+"; font-size: 20px; color: var(--primary); }
details[open] summary::after { content: "−"; }
details p { padding-bottom: 14px; }

dl { display: grid; gap: 12px; margin: 0; }
dd { margin: 0; white-space: nowrap; }
small { display: block; font-size: 13px; }
.row { display: flex; justify-content: space-between; gap: 16px; }
.total { font-weight: 700; }
.row + .total { padding-top: 12px; border-top: 1px solid var(--border); }

.photos { display: flex; flex-wrap: wrap; gap: 12px; margin-top: 12px; }
figure { margin: 0; font-size: 13px; text-align: center; }
figure img { display: block; width: 136px; height: 136px; border-radius: 12px; object-fit: cover; }

@media print {
  body, header { color: var(--text); background: none; }
  h2 { break-after: avoid; }
  .card { break-inside: avoid; }
}
